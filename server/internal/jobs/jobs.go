// Package jobs runs the scheduled work. Every replica runs every job, so each is safe to run concurrently.
package jobs

import (
	"context"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"

	"hirfa/internal/domain"
	"hirfa/internal/payment"
	"hirfa/internal/store"
)

const (
	sweepInterval = 5 * time.Minute
	mailInterval  = 10 * time.Second
)

// Mailer delivers a support message to the charity.
type Mailer interface {
	SendSupportMessage(ctx context.Context, item domain.AdminSupportMessage) error
}

// Runner holds what the jobs need.
type Runner struct {
	Store    *store.Store
	Payments *payment.Stripe
	Mailer   Mailer
	Logger   *slog.Logger
}

// Start schedules the jobs. The returned function cancels those that run and waits for them.
func (r Runner) Start(ctx context.Context) (stop func()) {
	ctx, cancel := context.WithCancel(ctx)
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(r.Logger.Handler(), slog.LevelError))
	// Recover is the inner wrapper: a panic through SkipIfStillRunning would skip the job forever.
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	scheduleJob := func(name string, interval time.Duration, runJob func(context.Context) error) {
		scheduler.Schedule(cron.Every(interval), cron.FuncJob(func() {
			if err := runJob(ctx); err != nil && ctx.Err() == nil {
				r.Logger.Error("job failed", "job", name, "error", err)
			}
		}))
	}
	scheduleJob("sweepPendingDonations", sweepInterval, r.SweepPendingDonations)
	scheduleJob("mailSupportMessages", mailInterval, r.MailSupportMessages)
	scheduler.Start()

	return func() {
		cancel()
		<-scheduler.Stop().Done()
	}
}
