package listpage

import (
	"crypto/sha256"
	"embed"
	"encoding/hex"
	"fmt"
	"path"
)

//go:embed assets
var assetFiles embed.FS

// contentTypeByExtension replaces mime.TypeByExtension, whose answers depend on the host.
var contentTypeByExtension = map[string]string{
	".css":   "text/css; charset=utf-8",
	".js":    "text/javascript; charset=utf-8",
	".svg":   "image/svg+xml",
	".txt":   "text/plain; charset=utf-8",
	".woff2": "font/woff2",
}

// Asset is a static file of the pages.
type Asset struct {
	ContentType string
	Content     []byte
}

// FindAsset returns the asset with name.
func (r *Renderer) FindAsset(name string) (asset Asset, isKnown bool) {
	asset, isKnown = r.assets[name]
	return asset, isKnown
}

// loadAssets returns the assets by name, and a version that changes with any of them.
func loadAssets() (assets map[string]Asset, version string, err error) {
	entries, err := assetFiles.ReadDir("assets")
	if err != nil {
		return nil, "", fmt.Errorf("list page assets: %w", err)
	}
	assets = make(map[string]Asset, len(entries))
	hasher := sha256.New()
	for _, entry := range entries {
		content, err := assetFiles.ReadFile(path.Join("assets", entry.Name()))
		if err != nil {
			return nil, "", fmt.Errorf("read page asset: %w", err)
		}
		assets[entry.Name()] = Asset{ContentType: contentTypeByExtension[path.Ext(entry.Name())], Content: content}
		hasher.Write(content)
	}
	return assets, hex.EncodeToString(hasher.Sum(nil)[:6]), nil
}
