package feed

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"os"
	"strings"
	"time"

	"bimmel/server/internal/config"
)

const userAgent = "bimmel-server"

// errNotModified reports that the provider still has the content of the last download.
var errNotModified = errors.New("not modified")

// endpoint describes how to download one source.
type endpoint struct {
	// location is an HTTP(S) address or a file path. It is empty if the source is off.
	location string
	// jsonBody makes the request a POST.
	jsonBody string
	// credentials holds secret headers.
	credentials map[string]string
	maxBytes    int64
	timeout     time.Duration
}

// validator identifies downloaded content for a conditional request.
type validator struct {
	ETag, LastModified string
}

// computeDigest identifies the location without storing it, as it can hold a key.
func (e endpoint) computeDigest() string {
	digest := sha256.Sum256([]byte(e.location))
	return hex.EncodeToString(digest[:8])
}

// download passes the content to consume, within e.maxBytes and e.timeout. It returns errNotModified if the
// content still matches previous.
func (e endpoint) download(ctx context.Context, previous validator, consume func(io.Reader) error) (validator, error) {
	ctx, cancel := context.WithTimeout(ctx, e.timeout)
	defer cancel()
	open := e.openFile
	if config.IsHTTPURL(e.location) {
		open = e.openURL
	}
	body, current, err := open(ctx, previous)
	if err == nil {
		defer body.Close()
		err = consume(http.MaxBytesReader(nil, body, e.maxBytes))
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return validator{}, fmt.Errorf("download exceeds the limit of %d bytes", e.maxBytes)
	}
	if err != nil && errors.Is(ctx.Err(), context.DeadlineExceeded) {
		return validator{}, fmt.Errorf("download exceeds the timeout of %s", e.timeout)
	}
	return current, err
}

func (e endpoint) openFile(_ context.Context, previous validator) (io.ReadCloser, validator, error) {
	current, err := e.checkFile(previous)
	if err != nil {
		return nil, validator{}, err
	}
	file, err := os.Open(e.location)
	return file, current, err
}

// checkFile derives a validator from the file's size and modification time.
func (e endpoint) checkFile(previous validator) (validator, error) {
	info, err := os.Stat(e.location)
	if err != nil {
		return validator{}, err
	}
	current := validator{ETag: fmt.Sprintf("%d-%d", info.Size(), info.ModTime().UnixNano())}
	if current == previous {
		return validator{}, errNotModified
	}
	return current, nil
}

func (e endpoint) openURL(ctx context.Context, previous validator) (io.ReadCloser, validator, error) {
	request, err := e.buildRequest(ctx, previous)
	if err != nil {
		return nil, validator{}, err
	}
	client := &http.Client{}
	if e.credentials != nil {
		// net/http would send these headers on to the redirect's host.
		client.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	}
	response, err := client.Do(request)
	if urlErr, ok := errors.AsType[*url.Error](err); ok {
		// The outer error quotes the URL, whose query can hold a key.
		err = urlErr.Err
	}
	if err != nil {
		return nil, validator{}, fmt.Errorf("%w: %w", errUnreachable, err)
	}
	if response.StatusCode == http.StatusOK {
		return response.Body, validator{ETag: response.Header.Get("ETag"), LastModified: response.Header.Get("Last-Modified")}, nil
	}
	_ = response.Body.Close()
	if response.StatusCode == http.StatusNotModified && previous != (validator{}) {
		return nil, validator{}, errNotModified
	}
	return nil, validator{}, fmt.Errorf("provider responded with status %d", response.StatusCode)
}

func (e endpoint) buildRequest(ctx context.Context, previous validator) (*http.Request, error) {
	method := http.MethodGet
	headers := map[string]string{"If-None-Match": previous.ETag, "If-Modified-Since": previous.LastModified}
	if e.jsonBody != "" {
		// On a POST, a matching precondition would be answered with status 412.
		method, headers = http.MethodPost, map[string]string{"Content-Type": "application/json; charset=utf-8"}
	}
	request, err := http.NewRequestWithContext(ctx, method, e.location, strings.NewReader(e.jsonBody))
	if err != nil {
		return nil, err
	}
	request.Header.Set("User-Agent", userAgent)
	for _, group := range []map[string]string{headers, e.credentials} {
		for name, value := range group {
			if value != "" {
				request.Header.Set(name, value)
			}
		}
	}
	return request, nil
}
