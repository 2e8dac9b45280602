package feed

import (
	"context"
	"errors"
	"io"
	"time"
)

// document loads a source whose data is one value of type T.
type document[T any] struct {
	*dependencies
	name     string
	endpoint *endpoint
	parse    func(io.Reader) (T, error)
	// assign stores data in the snapshot's inputs.
	assign func(target *inputs, data T, fetchedAt time.Time)
	// markFailed changes the inputs after a failed refresh. It may be nil.
	markFailed func(target *inputs)

	data     T
	metadata cacheMetadata
}

func (d *document[T]) restore() (cacheMetadata, error) {
	var data T
	metadata, err := d.cache.read(d.name, func(source io.Reader) error { return decodeDocument(source, &data) })
	if err != nil {
		return cacheMetadata{}, err
	}
	if metadata.LocationDigest != d.endpoint.computeDigest() {
		metadata.Validator = validator{}
	}
	d.publish(data, metadata)
	return metadata, nil
}

func (d *document[T]) refresh(ctx context.Context) error {
	var data T
	current, err := d.endpoint.download(ctx, d.metadata.Validator, func(body io.Reader) (err error) {
		data, err = d.parse(body)
		return err
	})
	if errors.Is(err, errNotModified) {
		data, current, err = d.data, d.metadata.Validator, nil
	}
	if err != nil {
		// A new snapshot also drops the messages that have become too old.
		d.assembler.update(func(target *inputs) {
			if d.markFailed != nil {
				d.markFailed(target)
			}
		})
		return err
	}
	d.publish(data, cacheMetadata{LocationDigest: d.endpoint.computeDigest(), FetchedAt: d.now(), Validator: current})
	if err := d.cache.write(d.name, d.metadata, func(file io.Writer) error { return encodeDocument(file, data) }); err != nil {
		d.logger.Error("cache write failed", "source", d.name, "error", err)
	}
	return nil
}

func (d *document[T]) publish(data T, metadata cacheMetadata) {
	d.assembler.update(func(target *inputs) { d.assign(target, data, metadata.FetchedAt) })
	d.data, d.metadata = data, metadata
}

// parseWhole adapts a parser that needs the whole body.
func parseWhole[T any](parse func([]byte) (T, error)) func(io.Reader) (T, error) {
	return func(body io.Reader) (data T, err error) {
		content, err := io.ReadAll(body)
		if err != nil {
			return data, err
		}
		return parse(content)
	}
}
