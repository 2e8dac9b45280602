// Package service assembles the server from its configuration and runs it.
package service

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/robfig/cron/v3"

	"bimmel/server/internal/account"
	"bimmel/server/internal/config"
	"bimmel/server/internal/database"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/httpapi"
	"bimmel/server/internal/journey"
	"bimmel/server/internal/mail"
	"bimmel/server/internal/usersync"
)

const (
	shutdownTimeout = 15 * time.Second
	purgeInterval   = 15 * time.Minute
	purgeTimeout    = time.Minute
)

// Options holds what an entry point can hand in. The zero value is right for production.
type Options struct {
	// Now is the clock of the transit data, by default time.Now. Accounts always follow the system clock.
	Now              func() time.Time
	RefreshIntervals feed.Intervals
	// MailSender replaces the configured SMTP server.
	MailSender mail.Sender
	// Middleware runs before the API's routes.
	Middleware []fiber.Handler
}

// Service is the whole server.
type Service struct {
	listenAddress string
	app           *fiber.App
	now           func() time.Time
	feeds         *feed.Manager
	planner       *journey.Planner
	database      *database.DB
	accounts      *account.Service
	sync          *usersync.Service
}

// New assembles the server. It connects to nothing.
func New(cfg config.Config, options Options) (*Service, error) {
	var err error
	if options.Now == nil {
		options.Now = time.Now
	}
	if options.MailSender == nil {
		if options.MailSender, err = mail.NewSender(cfg.SMTPURL, cfg.MailFrom); err != nil {
			return nil, err
		}
	}
	db, err := database.Open(cfg.DatabaseURL)
	if err != nil {
		return nil, err
	}
	service := &Service{
		listenAddress: cfg.ListenAddress,
		feeds:         feed.NewManager(feed.Options{Config: cfg.Feeds, Now: options.Now, Intervals: options.RefreshIntervals}),
		now:           options.Now,
		planner:       journey.NewPlanner(),
		database:      db,
		accounts: account.NewService(db, account.Options{
			Secret:        []byte(cfg.JWTSecret),
			PublicBaseURL: cfg.PublicBaseURL,
			MailSender:    options.MailSender,
		}),
		sync: usersync.NewService(db, time.Now),
	}
	service.app, err = httpapi.NewApp(&httpapi.Server{
		Store:        service.feeds.Store(),
		FeedStatuses: service.feeds.Statuses,
		Planner:      service.planner,
		Accounts:     service.accounts,
		Sync:         service.sync,
		Now:          options.Now,
		Logger:       slog.Default(),
	}, httpapi.AppOptions{
		RateLimitPerMinute: cfg.RateLimitPerMinute,
		TrustedProxies:     cfg.TrustedProxies,
		Middleware:         options.Middleware,
	})
	if err != nil {
		return nil, errors.Join(err, db.Close())
	}
	return service, nil
}

// Run serves until ctx ends, and then lets the running requests finish.
func (s *Service) Run(ctx context.Context) error {
	defer s.database.Close()
	listener, err := net.Listen("tcp", s.listenAddress)
	if err != nil {
		return fmt.Errorf("listen on %q: %w", s.listenAddress, err)
	}
	defer listener.Close()

	if err := s.feeds.Start(ctx); err != nil {
		return err
	}
	defer s.feeds.Stop()
	go limitHeapGrowth(ctx, s.feeds.Store())
	go s.planner.Watch(ctx, s.feeds.Store(), s.now)

	jobs := cron.New()
	jobs.Schedule(cron.Every(purgeInterval), cron.FuncJob(func() { s.purgeExpiredRows(ctx) }))
	jobs.Start()
	defer func() { <-jobs.Stop().Done() }()

	slog.Info("listening", "address", listener.Addr().String())
	serveResult := make(chan error, 1)
	go func() { serveResult <- s.app.Listener(listener) }()
	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
		slog.Info("shutting down")
		return s.app.ShutdownWithTimeout(shutdownTimeout)
	}
}

func (s *Service) purgeExpiredRows(ctx context.Context) {
	ctx, cancel := context.WithTimeout(ctx, purgeTimeout)
	defer cancel()
	if err := errors.Join(s.accounts.PurgeExpired(ctx), s.sync.PurgeExpired(ctx)); err != nil {
		slog.Warn("purging expired rows failed", "error", err)
	}
}
