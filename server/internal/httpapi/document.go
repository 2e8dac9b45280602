package httpapi

import (
	"bytes"
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"sync"

	json "github.com/goccy/go-json"
	"github.com/gofiber/fiber/v2"
	"github.com/klauspost/compress/gzip"
)

// document is a large JSON response that changes rarely, encoded and compressed once.
type document struct {
	version     string
	body        []byte
	gzippedBody []byte
}

// documentCache holds the latest version of one document. The zero value is ready to use.
type documentCache struct {
	mutex   sync.Mutex
	current *document
}

// loadDocument calls build only if the cached document has another version.
func (c *documentCache) loadDocument(version string, build func() any) (*document, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.current != nil && c.current.version == version {
		return c.current, nil
	}
	body, err := json.Marshal(build())
	if err != nil {
		return nil, fmt.Errorf("encode document version %s: %w", version, err)
	}
	var gzipped bytes.Buffer
	compressor := gzip.NewWriter(&gzipped)
	// Writes to a bytes.Buffer never fail.
	_, _ = compressor.Write(body)
	_ = compressor.Close()
	c.current = &document{version: version, body: body, gzippedBody: gzipped.Bytes()}
	return c.current, nil
}

// writeResponse answers 304 if the client already has this version.
func (d *document) writeResponse(c *fiber.Ctx) error {
	etag := strconv.Quote(d.version)
	c.Set(fiber.HeaderETag, etag)
	c.Set(fiber.HeaderCacheControl, "no-cache")
	c.Vary(fiber.HeaderAcceptEncoding)
	if strings.Contains(c.Get(fiber.HeaderIfNoneMatch), etag) {
		c.Status(http.StatusNotModified)
		return nil
	}
	c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSON)
	if c.Request().Header.HasAcceptEncoding("gzip") {
		c.Set(fiber.HeaderContentEncoding, "gzip")
		return c.Send(d.gzippedBody)
	}
	return c.Send(d.body)
}
