package mail

import (
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"

	"tallybox/server/internal/locale"
)

// codeTemplate holds format strings that each take the code.
type codeTemplate struct {
	subject string
	body    string
}

var codeTemplates = map[locale.Language]codeTemplate{
	locale.English: {
		subject: "%s is your Tallybox code",
		body: "Your Tallybox sign-in code is:\n\n%s\n\n" +
			"It works once and expires in 10 minutes. Don't share it with anyone.\n\n" +
			"If you didn't ask for it, you can ignore this email.\n",
	},
	locale.SimplifiedChinese: {
		subject: "%s 是你的 Tallybox 验证码",
		body: "你的 Tallybox 登录验证码是：\n\n%s\n\n" +
			"验证码 10 分钟内有效，只能使用一次。请勿告诉他人。\n\n" +
			"如果不是你本人操作，请忽略这封邮件。\n",
	},
}

func buildCodeMessage(from, recipient, code string, language locale.Language) (*gomail.Msg, error) {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := message.From(from); err != nil {
		return nil, fmt.Errorf("set sender: %w", err)
	}
	if err := message.To(recipient); err != nil {
		return nil, errors.New("set recipient: the address cannot be parsed")
	}
	template := codeTemplates[language]
	message.Subject(fmt.Sprintf(template.subject, code))
	message.SetGenHeader(gomail.HeaderContentLang, string(language))
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	message.SetBodyString(gomail.TypeTextPlain, fmt.Sprintf(template.body, code))
	return message, nil
}
