package listpage

import (
	"fmt"
	"strconv"

	"tallybox/server/internal/locale"
)

// messages is the text of the pages in one language. Templates read the exported fields.
type messages struct {
	DefaultTitle           string
	Updated                string
	Search                 string
	NoMatchTitle           string
	NoMatchExplanation     string
	ListCode               string
	OpenInApp              string
	Close                  string
	UnavailableTitle       string
	UnavailableExplanation string
	FailureTitle           string
	FailureExplanation     string
	Retry                  string
	OtherLanguage          locale.Language
	OtherLanguageName      string

	singleItem      string
	itemCountFormat string
	// timeLayout is the fallback that the script replaces with the viewer's local time.
	timeLayout string
}

var messagesByLanguage = map[locale.Language]messages{
	locale.English: {
		DefaultTitle:           "Price list",
		Updated:                "Updated",
		Search:                 "Search products",
		NoMatchTitle:           "No matching products",
		NoMatchExplanation:     "Check the spelling, or try a shorter word.",
		ListCode:               "List code",
		OpenInApp:              "Open in Tallybox",
		Close:                  "Close",
		UnavailableTitle:       "List no longer available",
		UnavailableExplanation: "The seller has stopped sharing it, or the link is incomplete. Ask them for a new link.",
		FailureTitle:           "Can't show this list right now",
		FailureExplanation:     "This is temporary. Wait a moment, then try again.",
		Retry:                  "Try again",
		OtherLanguage:          locale.SimplifiedChinese,
		OtherLanguageName:      "中文",
		singleItem:             "1 product",
		itemCountFormat:        "%s products",
		timeLayout:             "2 Jan 2006, 15:04 UTC",
	},
	locale.SimplifiedChinese: {
		DefaultTitle:           "报价单",
		Updated:                "更新于",
		Search:                 "搜索商品",
		NoMatchTitle:           "没有匹配的商品",
		NoMatchExplanation:     "请检查输入，或换个更短的关键词。",
		ListCode:               "查看码",
		OpenInApp:              "在 Tallybox 中打开",
		Close:                  "关闭",
		UnavailableTitle:       "报价单已失效",
		UnavailableExplanation: "卖家已停止分享，或链接不完整。请向卖家索取新的链接。",
		FailureTitle:           "暂时无法显示报价单",
		FailureExplanation:     "请稍等片刻，然后重试。",
		Retry:                  "重试",
		OtherLanguage:          locale.English,
		OtherLanguageName:      "English",
		singleItem:             "1 件商品",
		itemCountFormat:        "%s 件商品",
		timeLayout:             "2006年1月2日 15:04 UTC",
	},
}

func (m messages) formatItemCount(itemCount int) string {
	if itemCount == 1 {
		return m.singleItem
	}
	return fmt.Sprintf(m.itemCountFormat, groupThousands(strconv.Itoa(itemCount)))
}
