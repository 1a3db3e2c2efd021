// Package sample builds request bodies for the tests and the benchmark.
package sample

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/png"

	"tallybox/server/internal/api"
)

var productNames = []string{
	"Face serum", "Lip balm", "Matcha gift set", "Sunscreen", "Vitamin D", "Wool scarf", "蒸汽眼罩", "长款羽绒服",
}

// BuildPhoto returns a small PNG whose content depends on shade.
func BuildPhoto(shade uint8) []byte {
	picture := image.NewPaletted(image.Rect(0, 0, 64, 64), color.Palette{color.Gray{Y: shade}})
	var encoded bytes.Buffer
	if err := png.Encode(&encoded, picture); err != nil {
		panic(err) // A bytes.Buffer accepts every write.
	}
	return encoded.Bytes()
}

// BuildPhotoKey returns the key of the photo of the item at index in BuildList.
func BuildPhotoKey(index int) string {
	return fmt.Sprintf("photo-%016d.png", index)
}

// BuildList returns a level 2 list in CNY in which every item names a photo.
func BuildList(itemCount int) api.PriceListInput {
	items := make([]api.PriceListItem, itemCount)
	for index := range items {
		items[index] = api.PriceListItem{
			Name:     fmt.Sprintf("%s %d", productNames[index%len(productNames)], index+1),
			Price:    int64(8000 + index*137),
			PhotoKey: new(BuildPhotoKey(index)),
		}
	}
	return api.PriceListInput{Level: 2, Currency: new("CNY"), Title: new("January prices"), Items: items}
}
