package realtime

import (
	"bufio"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"iter"
	"slices"

	"google.golang.org/protobuf/encoding/protowire"
	"google.golang.org/protobuf/proto"
)

// Field numbers of gtfs-realtime.proto.
const (
	messageHeaderField  protowire.Number = 1
	messageEntityField  protowire.Number = 2
	entityTripField     protowire.Number = 3
	entityAlertField    protowire.Number = 5
	tripDescriptorField protowire.Number = 1

	// These are newer than the generated bindings.
	alertCommunicationPeriodField protowire.Number = 2
	alertImpactPeriodField        protowire.Number = 3
	tripHeadsignField             protowire.Number = 5
)

const maxEntityBytes = 4 << 20

// decodeMessage accepts a missing required field, which would otherwise invalidate a whole feed.
func decodeMessage(encoded []byte, message proto.Message) error {
	return proto.UnmarshalOptions{AllowPartial: true}.Unmarshal(encoded, message)
}

// splitMessage streams the top-level fields of a FeedMessage, so that only one entity is in memory at a time.
// The value passed to handleField is valid only during that call.
func splitMessage(source io.Reader, handleField func(number protowire.Number, value []byte) error) error {
	reader := bufio.NewReaderSize(source, 64<<10)
	var value []byte
	for {
		tag, err := binary.ReadUvarint(reader)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		number, wireType := protowire.DecodeTag(tag)
		if wireType != protowire.BytesType {
			return fmt.Errorf("field %d has wire type %d: the body is not a GTFS-Realtime message", number, wireType)
		}
		if value, err = readValue(reader, value); err != nil {
			return err
		}
		if err := handleField(number, value); err != nil {
			return err
		}
	}
}

// readValue reads a length-delimited value into buffer.
func readValue(reader *bufio.Reader, buffer []byte) ([]byte, error) {
	length, err := binary.ReadUvarint(reader)
	if err != nil {
		return nil, fmt.Errorf("message is truncated: %w", err)
	}
	if length > maxEntityBytes {
		return nil, fmt.Errorf("entity has %d bytes, over the limit of %d", length, maxEntityBytes)
	}
	buffer = slices.Grow(buffer[:0], int(length))[:length]
	if _, err := io.ReadFull(reader, buffer); err != nil {
		return nil, fmt.Errorf("message is truncated: %w", err)
	}
	return buffer, nil
}

// selectFields yields each length-delimited value of the field number in message. It stops at invalid data.
func selectFields(message []byte, number protowire.Number) iter.Seq[[]byte] {
	return func(yield func([]byte) bool) {
		for len(message) > 0 {
			fieldNumber, wireType, length := protowire.ConsumeField(message)
			if length < 0 {
				return
			}
			if fieldNumber == number && wireType == protowire.BytesType {
				_, _, tagLength := protowire.ConsumeTag(message)
				if value, _ := protowire.ConsumeBytes(message[tagLength:]); !yield(value) {
					return
				}
			}
			message = message[length:]
		}
	}
}

// findField returns the first length-delimited value of the field number in message, or nil.
func findField(message []byte, number protowire.Number) []byte {
	for value := range selectFields(message, number) {
		return value
	}
	return nil
}
