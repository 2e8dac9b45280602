// Package faults makes the dev server's API or a fake provider slow, unreachable or unavailable on request.
package faults

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net"
	"slices"
	"sync/atomic"
	"time"

	"github.com/gofiber/fiber/v2"

	"bimmel/server/api"
)

// Target is what a fault applies to.
type Target string

// The API, and one target for each provider.
const (
	TargetAPI         Target = "api"
	TargetTimetable   Target = "timetable"
	TargetRealtime    Target = "realtime"
	TargetDisruptions Target = "disruptions"
	TargetLifts       Target = "lifts"
	TargetStations    Target = "stations"
	TargetStepFree    Target = "stepFree"
)

// Mode is the kind of a fault.
type Mode string

// The modes.
const (
	// ModeDelay answers normally after Fault.DelayMilliseconds.
	ModeDelay Mode = "delay"
	// ModeFail closes the connection without a response.
	ModeFail Mode = "fail"
	// ModeRefuse answers with status 503.
	ModeRefuse Mode = "refuse"
)

const maxDelayMilliseconds = 120_000

var (
	targets = []Target{TargetAPI, TargetTimetable, TargetRealtime, TargetDisruptions, TargetLifts, TargetStations, TargetStepFree}
	modes   = []Mode{ModeDelay, ModeFail, ModeRefuse}
)

// Fault is the behaviour of one target.
type Fault struct {
	Mode              Mode `json:"mode"`
	DelayMilliseconds int  `json:"delayMs,omitempty"`
}

// Set holds the faults by target. A target without an entry works normally.
type Set map[Target]Fault

// Injector holds the current Set. It is safe for concurrent use.
type Injector struct {
	current atomic.Pointer[Set]
}

// NewInjector returns an Injector without faults.
func NewInjector() *Injector {
	injector := &Injector{}
	injector.current.Store(&Set{})
	return injector
}

// NewMiddleware returns a handler that applies the current fault of target to each request.
func (i *Injector) NewMiddleware(target Target) fiber.Handler {
	return func(c *fiber.Ctx) error {
		switch fault := (*i.current.Load())[target]; fault.Mode {
		case ModeDelay:
			time.Sleep(time.Duration(fault.DelayMilliseconds) * time.Millisecond)
		case ModeFail:
			// fasthttp closes a hijacked connection when the handler returns.
			c.Context().HijackSetNoResponse(true)
			c.Context().Hijack(func(net.Conn) {})
			return nil
		case ModeRefuse:
			return c.Status(fiber.StatusServiceUnavailable).JSON(api.Error{
				Code:    "unavailable",
				Message: fmt.Sprintf("target %q has the injected fault %q", target, fault.Mode),
			})
		}
		return c.Next()
	}
}

// ServeControl answers GET with the current Set, and PUT by replacing it with the request body.
func (i *Injector) ServeControl(c *fiber.Ctx) error {
	switch c.Method() {
	case fiber.MethodGet:
	case fiber.MethodPut:
		set, err := parseSet(c.Body())
		if err != nil {
			return c.Status(fiber.StatusBadRequest).JSON(api.Error{Code: "invalid_parameter", Message: err.Error()})
		}
		i.current.Store(&set)
	default:
		return fiber.ErrMethodNotAllowed
	}
	return c.JSON(i.current.Load())
}

func parseSet(body []byte) (Set, error) {
	set := Set{}
	decoder := json.NewDecoder(bytes.NewReader(body))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&set); err != nil {
		return nil, fmt.Errorf("body is not an object of faults by target: %w", err)
	}
	for target, fault := range set {
		switch {
		case !slices.Contains(targets, target):
			return nil, fmt.Errorf("target %q must be one of %v", target, targets)
		case !slices.Contains(modes, fault.Mode):
			return nil, fmt.Errorf("mode %q of target %q must be one of %v", fault.Mode, target, modes)
		case fault.Mode == ModeDelay && (fault.DelayMilliseconds < 1 || fault.DelayMilliseconds > maxDelayMilliseconds):
			return nil, fmt.Errorf("delayMs %d of target %q must be from 1 to %d", fault.DelayMilliseconds, target, maxDelayMilliseconds)
		}
	}
	return set, nil
}
