package pricelist

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallybox/server/dev/devdb"
	"tallybox/server/internal/postgres"
)

func TestGeneratedCodeHasNoLookAlikeCharacter(t *testing.T) {
	for range 1000 {
		actual, err := generateCode()

		require.NoError(t, err)
		require.Regexp(t, `^[2-9A-HJKMNP-Z]{8}$`, actual)
	}
}

func TestIssueCodeSkipsACodeThatWasIssuedBefore(t *testing.T) {
	databaseURL, err := devdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, devdb.Drop(context.Background(), databaseURL)) })
	db, err := postgres.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, postgres.Close(db)) })
	candidates := []Code{"AAAAAAAA", "AAAAAAAA", "BBBBBBBB"}
	takeCandidate := func() (code Code, err error) {
		code, candidates = candidates[0], candidates[1:]
		return code, nil
	}
	_, err = issueCode(db, takeCandidate)
	require.NoError(t, err)

	actual, err := issueCode(db, takeCandidate)

	require.NoError(t, err)
	assert.Equal(t, Code("BBBBBBBB"), actual)
}
