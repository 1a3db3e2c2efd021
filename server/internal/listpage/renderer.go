// Package listpage renders a price list as a web page, for agents who do not have the app.
package listpage

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"strings"
	"time"

	"tallybox/server/internal/api"
	"tallybox/server/internal/locale"
)

// ContentSecurityPolicy allows no inline script or style and nothing from another origin.
const ContentSecurityPolicy = "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; " +
	"font-src 'self'; connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

// minSearchableItemCount is the length from which a list no longer fits on a phone's screen.
const minSearchableItemCount = 7

//go:embed templates/*.html
var templateFiles embed.FS

// Renderer renders the pages and serves their assets.
type Renderer struct {
	templates    *template.Template
	assets       map[string]Asset
	assetVersion string
}

type pageView struct {
	Language     locale.Language
	Text         messages
	Title        string
	AssetVersion string
}

type listView struct {
	pageView
	Code          string
	EntityTag     string
	Currency      string
	ItemCountText string
	UpdatedAt     string
	UpdatedAtText string
	IsSearchable  bool
	HasPhotos     bool
	Items         []itemView
}

type itemView struct {
	Name     string
	Price    string
	PhotoKey string
}

type noticeView struct {
	pageView
	Explanation string
	CanRetry    bool
}

// NewRenderer parses the embedded templates and loads the assets.
func NewRenderer() (*Renderer, error) {
	templates, err := template.ParseFS(templateFiles, "templates/*.html")
	if err != nil {
		return nil, fmt.Errorf("parse page templates: %w", err)
	}
	assets, assetVersion, err := loadAssets()
	if err != nil {
		return nil, err
	}
	return &Renderer{templates: templates, assets: assets, assetVersion: assetVersion}, nil
}

// RenderList returns the page of list. Its script uses entityTag to notice a newer version.
func (r *Renderer) RenderList(list api.PriceList, entityTag string, language locale.Language) ([]byte, error) {
	text := messagesByLanguage[language]
	view := listView{
		pageView:      r.buildPageView(language, text.DefaultTitle),
		Code:          list.Code,
		EntityTag:     entityTag,
		ItemCountText: text.formatItemCount(len(list.Items)),
		UpdatedAt:     list.UpdatedAt.UTC().Format(time.RFC3339),
		UpdatedAtText: list.UpdatedAt.UTC().Format(text.timeLayout),
		IsSearchable:  len(list.Items) >= minSearchableItemCount,
		Items:         make([]itemView, len(list.Items)),
	}
	if list.Title != nil && strings.TrimSpace(*list.Title) != "" {
		view.Title = *list.Title
	}
	if list.Currency != nil {
		view.Currency = *list.Currency
	}
	for index, item := range list.Items {
		view.Items[index] = itemView{Name: item.Name, Price: formatPrice(item.Price, view.Currency)}
		if item.PhotoKey != nil {
			view.Items[index].PhotoKey = *item.PhotoKey
			view.HasPhotos = true
		}
	}
	return r.executeTemplate("list.html", view)
}

// RenderUnavailable returns the page of a revoked or unknown list.
func (r *Renderer) RenderUnavailable(language locale.Language) ([]byte, error) {
	text := messagesByLanguage[language]
	return r.executeTemplate("notice.html", noticeView{
		pageView:    r.buildPageView(language, text.UnavailableTitle),
		Explanation: text.UnavailableExplanation,
	})
}

// RenderFailure returns the page of a temporary failure.
func (r *Renderer) RenderFailure(language locale.Language) ([]byte, error) {
	text := messagesByLanguage[language]
	return r.executeTemplate("notice.html", noticeView{
		pageView:    r.buildPageView(language, text.FailureTitle),
		Explanation: text.FailureExplanation,
		CanRetry:    true,
	})
}

func (r *Renderer) buildPageView(language locale.Language, title string) pageView {
	return pageView{Language: language, Text: messagesByLanguage[language], Title: title, AssetVersion: r.assetVersion}
}

func (r *Renderer) executeTemplate(name string, view any) ([]byte, error) {
	var page bytes.Buffer
	if err := r.templates.ExecuteTemplate(&page, name, view); err != nil {
		return nil, fmt.Errorf("render %s: %w", name, err)
	}
	return page.Bytes(), nil
}
