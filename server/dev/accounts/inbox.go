package accounts

import (
	"context"
	_ "embed"
	"html/template"
	"regexp"
	"slices"
	"sync"
	"time"

	"github.com/gofiber/fiber/v2"

	"bimmel/server/internal/mail"
)

const maxInboxMessages = 100

var (
	//go:embed inbox.html
	inboxSource   string
	inboxTemplate = template.Must(template.New("inbox").Parse(inboxSource))
	linkPattern   = regexp.MustCompile(`https?://\S+?(/auth/link\S+)`)
)

// Inbox is a mail.Sender that keeps the latest messages in memory.
type Inbox struct {
	previewURL string
	mutex      sync.Mutex
	messages   []inboxMessage
}

type inboxMessage struct {
	To         string    `json:"to"`
	Subject    string    `json:"subject"`
	Text       string    `json:"text"`
	HTML       string    `json:"html"`
	ReceivedAt time.Time `json:"receivedAt"`
	// Link opens the app on a phone.
	Link string `json:"link"`
	// PreviewLink opens the same route in the browser preview, which has no URL scheme of its own.
	PreviewLink string `json:"previewLink"`
}

// NewInbox returns an empty inbox. previewURL is the origin of the app's browser preview.
func NewInbox(previewURL string) *Inbox {
	return &Inbox{previewURL: previewURL}
}

// Send stores the message.
func (i *Inbox) Send(_ context.Context, message mail.Message) error {
	received := inboxMessage{To: message.To, Subject: message.Subject, Text: message.Text, HTML: message.HTML, ReceivedAt: time.Now()}
	if match := linkPattern.FindStringSubmatch(message.Text); match != nil {
		received.Link, received.PreviewLink = match[0], i.previewURL+match[1]
	}
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.messages = slices.Insert(i.messages, 0, received)
	i.messages = i.messages[:min(len(i.messages), maxInboxMessages)]
	return nil
}

// Handle is a middleware that serves the messages, newest first: a page at /dev/inbox and JSON at
// /dev/inbox/messages. The query parameter "to" selects one recipient.
func (i *Inbox) Handle(c *fiber.Ctx) error {
	switch c.Path() {
	case "/dev/inbox":
		return inboxTemplate.Execute(c.Type("html", "utf-8"), i.listMessages(c.Query("to")))
	case "/dev/inbox/messages":
		return c.JSON(fiber.Map{"messages": i.listMessages(c.Query("to"))})
	default:
		return c.Next()
	}
}

func (i *Inbox) listMessages(recipient string) []inboxMessage {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	matches := []inboxMessage{}
	for _, message := range i.messages {
		if recipient == "" || message.To == recipient {
			matches = append(matches, message)
		}
	}
	return matches
}
