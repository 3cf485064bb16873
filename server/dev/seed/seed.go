// Package seed fills an empty development database through the real ops. It panics if one fails.
package seed

import (
	"context"
	"fmt"
	"net/http"
	"net/http/httptest"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"hirfa/dev/apiclient"
	"hirfa/dev/clock"
	"hirfa/internal/domain"
	"hirfa/internal/store"
)

// historyDayCount is the age of the oldest seed record.
const historyDayCount = 240

type seeder struct {
	ctx      context.Context
	server   *httptest.Server
	clock    *clock.Clock
	reviewer *apiclient.Client
}

// PopulateDatabase sends the seed ops to router. It moves storeClock to date them in the past.
func PopulateDatabase(ctx context.Context, router http.Handler, database *store.Store, storeClock *clock.Clock) {
	s := &seeder{ctx: ctx, server: httptest.NewServer(router), clock: storeClock}
	defer s.server.Close()
	defer s.setDaysAgo(0)

	s.setDaysAgo(historyDayCount)
	s.reviewer = s.createUser("reviewer", "Khadija Rahman", "GB", "USD", domain.RoleMember)
	if err := database.SetReviewerRole(ctx, s.reviewer.User.Email, true); err != nil {
		panic(err)
	}
	member := s.createUser("amina", "Amina Siddiqui", "US", "USD", domain.RoleMember, domain.RoleDonor)

	s.seedPaymentInstructions()
	s.seedTraining(member)
	s.seedGiving(member)
}

// setDaysAgo dates the ops that follow.
func (s *seeder) setDaysAgo(dayCount int) {
	s.clock.SetOffset(-time.Duration(dayCount) * 24 * time.Hour)
}

func (s *seeder) getDate() civil.Date {
	return civil.DateOf(s.clock.Now())
}

func (s *seeder) createUser(idToken, displayName, country, currency string, roles ...domain.Role) *apiclient.Client {
	client := &apiclient.Client{BaseURL: s.server.URL, HTTPClient: s.server.Client()}
	if err := client.SignIn(s.ctx, idToken); err != nil {
		panic(fmt.Errorf("sign in %s: %w", idToken, err))
	}
	s.sendOp(client, "user.update",
		domain.UserUpdatePayload{DisplayName: displayName, Country: country, Currency: currency})
	for _, role := range roles {
		s.sendOp(client, "user.addRole", domain.RolePayload{Role: role})
	}
	return client
}

// sendOp returns the op's clientId, which is the id of the record that it creates.
func (s *seeder) sendOp(client *apiclient.Client, op string, payload any) uuid.UUID {
	clientID := uuid.New()
	if err := client.SendOp(s.ctx, clientID, op, payload, nil); err != nil {
		panic(fmt.Errorf("seed op %s: %w", op, err))
	}
	return clientID
}
