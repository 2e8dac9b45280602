package httpapi

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"
	"time"

	json "github.com/goccy/go-json"
	"github.com/gofiber/contrib/websocket"

	"bimmel/server/api"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/vehicle"
)

// liveConnection pushes to one client. It has no queue: each message is built when the previous one is written.
type liveConnection struct {
	*liveEndpoint
	socket       *websocket.Conn
	subscription liveSubscription
	// disruptionsHash identifies the last disruptions message.
	disruptionsHash [sha256.Size]byte
}

type liveSubscription struct {
	area timetable.Area
	// viewport is nil without a subscription to vehicles.
	viewport       *vehicle.Viewport
	hasDisruptions bool
}

// pushMessages returns when ctx ends or a write fails.
func (c *liveConnection) pushMessages(ctx context.Context, messages <-chan []byte) error {
	ticker := time.NewTicker(c.limits.pushInterval)
	defer ticker.Stop()
	_, replaced := c.server.Store.Watch()
	for {
		var err error
		select {
		case <-ctx.Done():
			return ctx.Err()
		case message := <-messages:
			err = c.applySubscription(ctx, message)
			time.Sleep(c.limits.subscriptionInterval)
		case <-replaced:
			_, replaced = c.server.Store.Watch()
			err = c.pushDisruptions(ctx, c.server.Store.Load())
		case <-ticker.C:
			if err = c.writeMessage(websocket.PingMessage, nil); err == nil {
				err = c.pushSubscribedData(ctx)
			}
		}
		if err != nil {
			return err
		}
	}
}

func (c *liveConnection) applySubscription(ctx context.Context, message []byte) error {
	subscription, err := parseSubscription(message)
	if err != nil {
		response, _ := toAPIError(err)
		return c.writeJSON(api.LiveMessage{Error: &api.Error{Code: response.code, Message: response.message}})
	}
	if subscription.area != c.subscription.area || !c.subscription.hasDisruptions {
		clear(c.disruptionsHash[:])
	}
	c.subscription = subscription
	return c.pushSubscribedData(ctx)
}

func (c *liveConnection) pushSubscribedData(ctx context.Context) error {
	if err := c.pushVehicles(ctx, c.server.Store.Load()); err != nil {
		return err
	}
	return c.pushDisruptions(ctx, c.server.Store.Load())
}

func (c *liveConnection) pushVehicles(ctx context.Context, snapshot *feed.Snapshot) error {
	if c.subscription.viewport == nil {
		return nil
	}
	now := c.server.Now()
	tracks, isTruncated := c.server.findRunningTracks(snapshot, *c.subscription.viewport, now)
	return c.runWithinBudget(ctx, len(tracks), func() error {
		return c.writeJSON(api.LiveMessage{Vehicles: new(encodeTrackSet(snapshot.Timetable, now, tracks, isTruncated))})
	})
}

// pushDisruptions writes nothing if the client already has the current list.
func (c *liveConnection) pushDisruptions(ctx context.Context, snapshot *feed.Snapshot) error {
	if !c.subscription.hasDisruptions {
		return nil
	}
	return c.runWithinBudget(ctx, len(snapshot.Disruptions), func() error {
		body, err := json.Marshal(api.LiveMessage{Disruptions: new(encodeDisruptionList(snapshot, c.subscription.area, c.server.Now()))})
		if err != nil {
			return err
		}
		hash := sha256.Sum256(body)
		if hash == c.disruptionsHash {
			return nil
		}
		c.disruptionsHash = hash
		return c.writeMessage(websocket.TextMessage, body)
	})
}

// runWithinBudget calls push once recordCount more records fit within maxPendingRecords.
func (c *liveConnection) runWithinBudget(ctx context.Context, recordCount int, push func() error) error {
	weight := min(int64(recordCount), c.limits.maxPendingRecords)
	if err := c.pendingRecords.Acquire(ctx, weight); err != nil {
		return err
	}
	defer c.pendingRecords.Release(weight)
	return push()
}

func (c *liveConnection) writeJSON(message api.LiveMessage) error {
	body, err := json.Marshal(message)
	if err != nil {
		return err
	}
	return c.writeMessage(websocket.TextMessage, body)
}

func (c *liveConnection) writeMessage(messageType int, body []byte) error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(c.limits.writeTimeout)); err != nil {
		return err
	}
	return c.socket.WriteMessage(messageType, body)
}

func parseSubscription(message []byte) (liveSubscription, error) {
	var request api.LiveSubscription
	if err := json.Unmarshal(message, &request); err != nil {
		return liveSubscription{}, newError(http.StatusBadRequest, "invalid_parameter", "the message is not a LiveSubscription: %.200s", err.Error())
	}
	area, err := parseArea(request.AreaID)
	if err != nil {
		return liveSubscription{}, err
	}
	subscription := liveSubscription{area: area, hasDisruptions: getValueOrZero(request.Disruptions)}
	if filter := request.Vehicles; filter != nil {
		bounds := fmt.Sprintf("%g,%g,%g,%g", filter.Bounds.West, filter.Bounds.South, filter.Bounds.East, filter.Bounds.North)
		viewport, err := parseViewport(request.AreaID, bounds, filter.Modes)
		if err != nil {
			return liveSubscription{}, err
		}
		subscription.viewport = &viewport
	}
	return subscription, nil
}
