package integration

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallybox/server/dev/sample"
	"tallybox/server/internal/api"
)

func (c client) readPage(path string, expectedStatus int) string {
	c.test.Helper()
	return string(c.get(path).requireStatus(expectedStatus).body)
}

func TestPageShowsTitleNamesAndPrices(t *testing.T) {
	server := startServer(t)
	code := server.signIn(sellerEmail).publishList(sample.BuildList(2))

	actual := server.readPage("/l/"+code, http.StatusOK)

	for _, expected := range []string{"January prices", "2 products", "Face serum 1", "¥80.00", "Lip balm 2", "¥81.37", "<time "} {
		assert.Contains(t, actual, expected)
	}
}

func TestPageOffersTheAppLink(t *testing.T) {
	server := startServer(t)
	code := server.signIn(sellerEmail).publishList(sample.BuildList(1))

	assert.Contains(t, server.readPage("/l/"+code, http.StatusOK), `href="tallybox://list/`+code+`"`)
}

func TestHeadReportsWhetherAPageExists(t *testing.T) {
	server := startServer(t)
	code := server.signIn(sellerEmail).publishList(sample.BuildList(1))

	server.head("/l/" + code).requireStatus(http.StatusOK)
	server.head("/l/" + unknownListCode).requireStatus(http.StatusNotFound)
}

func TestPageShowsOnlyPhotosThatWereUploaded(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	seller.uploadPhoto(sample.BuildPhotoKey(0))
	code := seller.publishList(sample.BuildList(2))

	actual := server.readPage("/l/"+code, http.StatusOK)

	assert.Contains(t, actual, `src="../lists/`+code+`/media/`+sample.BuildPhotoKey(0)+`"`)
	assert.NotContains(t, actual, sample.BuildPhotoKey(1))
}

func TestMarkupInANameOrTitleStaysText(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	const markup = `"><marquee>sale</marquee>`
	seller.uploadPhoto("a.png")
	code := seller.publishList(api.PriceListInput{Level: 1, Title: new(markup), Items: []api.PriceListItem{{Name: markup, PhotoKey: new("a.png")}}})

	actual := server.readPage("/l/"+code, http.StatusOK)

	assert.NotContains(t, actual, "<marquee")
	assert.Contains(t, actual, "&#34;&gt;&lt;marquee&gt;sale")
}

func TestPageFollowsAcceptLanguageUnlessTheQueryOverridesIt(t *testing.T) {
	server := startServer(t)
	code := server.signIn(sellerEmail).publishList(sample.BuildList(2))
	chineseBrowser := server.withHeader("Accept-Language", "zh-CN")

	assert.Contains(t, chineseBrowser.readPage("/l/"+code, http.StatusOK), "2 件商品")
	assert.Contains(t, chineseBrowser.readPage("/l/"+code+"?lang=en", http.StatusOK), "2 products")
}

func TestRevokedAndUnknownListsShowTheSameUnavailablePage(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	code := seller.publishList(sample.BuildList(1))
	seller.delete("/lists/" + code).requireStatus(http.StatusNoContent)

	actual := server.readPage("/l/"+code, http.StatusNotFound)

	assert.Contains(t, actual, "List no longer available")
	assert.Equal(t, server.readPage("/l/"+unknownListCode, http.StatusNotFound), actual)
}

func TestRateLimitedPageOffersARetry(t *testing.T) {
	server := startServer(t, allowOneListView)
	server.get("/l/" + unknownListCode)

	assert.Contains(t, server.readPage("/l/"+unknownListCode, http.StatusTooManyRequests), "Try again")
}

func TestPageHasAStrictPolicyAndIsNotIndexed(t *testing.T) {
	server := startServer(t)

	actual := server.get("/l/" + server.signIn(sellerEmail).publishList(sample.BuildList(1))).header

	assert.Contains(t, actual.Get("Content-Security-Policy"), "default-src 'none'")
	assert.NotContains(t, actual.Get("Content-Security-Policy"), "unsafe")
	assert.Contains(t, actual.Get("X-Robots-Tag"), "noindex")
}

func TestEveryAssetOfThePageIsServed(t *testing.T) {
	server := startServer(t)
	page := server.readPage("/l/"+server.signIn(sellerEmail).publishList(sample.BuildList(1)), http.StatusOK)
	references := regexp.MustCompile(`(?:assets/|url\()([\w.-]+)`).FindAllStringSubmatch(page+server.readPage("/assets/theme.css", http.StatusOK), -1)

	require.NotEmpty(t, references)
	for _, reference := range references {
		assert.NotEmpty(t, server.get("/assets/"+reference[1]).requireStatus(http.StatusOK).header.Get("Content-Type"))
	}
}

func TestUnknownAssetIsNotFound(t *testing.T) {
	startServer(t).get("/assets/..%2Frenderer.go").requireNotFound()
}
