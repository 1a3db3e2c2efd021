package pricelist

import (
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	// codeAlphabet leaves out 0, O, 1, I and L, which look alike.
	codeAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
	codeLength   = 8
)

// Code is a list's code in canonical form.
type Code string

type issuedListCode struct {
	Code Code `gorm:"primaryKey"`
}

// NormalizeCode accepts a code in either case. Text that cannot be a code becomes the empty code,
// which no list has.
func NormalizeCode(text string) Code {
	code := strings.ToUpper(text)
	if len(text) != codeLength || strings.Trim(code, codeAlphabet) != "" {
		return ""
	}
	return Code(code)
}

// issueCode reserves a code from generate that has never been issued.
func issueCode(tx *gorm.DB, generate func() (Code, error)) (Code, error) {
	for {
		code, err := generate()
		if err != nil {
			return "", err
		}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&issuedListCode{Code: code})
		if result.Error != nil {
			return "", fmt.Errorf("reserve list code: %w", result.Error)
		}
		if result.RowsAffected == 1 {
			return code, nil
		}
	}
}

func generateCode() (Code, error) {
	code := make([]byte, codeLength)
	for index := range code {
		alphabetIndex, err := rand.Int(rand.Reader, big.NewInt(int64(len(codeAlphabet))))
		if err != nil {
			return "", fmt.Errorf("generate list code: %w", err)
		}
		code[index] = codeAlphabet[alphabetIndex.Int64()]
	}
	return Code(code), nil
}
