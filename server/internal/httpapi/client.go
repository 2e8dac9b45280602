package httpapi

import (
	"context"
	"fmt"
	"net/netip"
	"slices"
	"strings"

	"bimmel/server/internal/config"

	"github.com/gofiber/fiber/v2"
)

// ipv6SubscriberBits is the prefix that one connection to the internet controls.
const ipv6SubscriberBits = 64

// client describes the sender of a request.
type client struct {
	address netip.Addr
	// authorization is the value of the Authorization header.
	authorization string
}

type clientKey struct{}

// getClient returns the client of the request that ctx belongs to.
func getClient(ctx context.Context) client {
	value, _ := ctx.Value(clientKey{}).(client)
	return value
}

// getRateLimitKey is equal for all addresses of one IPv6 subscriber.
func (c client) getRateLimitKey() string {
	if c.address.Is6() {
		return netip.PrefixFrom(c.address, ipv6SubscriberBits).Masked().String()
	}
	return c.address.String()
}

type trustedProxies []netip.Prefix

func parseTrustedProxies(entries []string) (trustedProxies, error) {
	var proxies trustedProxies
	for _, entry := range entries {
		prefix, err := config.ParseNetwork(entry)
		if err != nil {
			return nil, fmt.Errorf("trusted proxy %w", err)
		}
		proxies = append(proxies, prefix)
	}
	return proxies, nil
}

func (p trustedProxies) contains(address netip.Addr) bool {
	return slices.ContainsFunc(p, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}

// findClientAddress returns the last hop that is not a trusted proxy. Fiber's own lookup takes the first entry
// of X-Forwarded-For, which the client can choose.
func (p trustedProxies) findClientAddress(c *fiber.Ctx) netip.Addr {
	address, _ := netip.AddrFromSlice(c.Context().RemoteIP())
	address = address.Unmap()
	if !p.contains(address) {
		return address
	}
	for _, header := range slices.Backward(c.Request().Header.PeekAll(fiber.HeaderXForwardedFor)) {
		for _, hop := range slices.Backward(strings.Split(string(header), ",")) {
			forwarded, err := netip.ParseAddr(strings.TrimSpace(hop))
			if err != nil {
				return address
			}
			if address = forwarded.Unmap(); !p.contains(address) {
				return address
			}
		}
	}
	return address
}
