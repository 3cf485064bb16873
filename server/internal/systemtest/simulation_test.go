package systemtest

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

const (
	maxBatchSize = 8
	// deleteAccountOp names DELETE /me, which the simulation treats as an op.
	deleteAccountOp = "user.delete"
)

var initialRoles = [][]domain.Role{
	{reviewer, donor}, {reviewer, member}, {member}, {member}, {member, donor}, {donor},
	{contractor}, {contractor}, {contractor, member}, {beneficiary}, {beneficiary}, {beneficiary, member},
}

// simulation is one run: users with a phone each, who send ops to two replicas.
type simulation struct {
	t        *testing.T
	random   *rand.Rand
	replicas []*testserver.Server
	phones   []*phone
	// acceptedOps is the model: every expectation derives from it.
	acceptedOps []*randomOp
	sentCount   int
}

type randomOp struct {
	name     string
	sender   *phone
	clientID uuid.UUID
	payload  object
}

// attempt is one request: an op, or a sync if op is nil.
type attempt struct {
	phone   *phone
	op      *randomOp
	replica *testserver.Server
	err     error
}

func newSimulation(t *testing.T, seed uint64) *simulation {
	t.Helper()
	s := &simulation{t: t, random: rand.New(rand.NewPCG(seed, 0)), replicas: startReplicas(t, testserver.Start(t))}
	for _, roles := range initialRoles {
		s.addUser(roles...)
	}
	return s
}

func (s *simulation) addUser(roles ...domain.Role) *phone {
	userPhone := newPhone(s.replicas[0].CreateUser(roles...).Session)
	s.phones = append(s.phones, userPhone)
	return userPhone
}

// sendBatch sends ops that were drawn from one state, all at once and some of them twice, while a
// phone syncs.
func (s *simulation) sendBatch() {
	batchSize := 1
	if s.drawChance(0.5) {
		batchSize = min(2+s.random.IntN(maxBatchSize-1), opsPerRun-s.sentCount)
	}
	s.sentCount += batchSize
	attempts := []*attempt{{phone: drawElement(s, s.phones...)}}
	for range batchSize {
		op := s.drawOp()
		attempts = append(attempts, &attempt{phone: op.sender, op: op})
		if s.drawChance(0.1) {
			attempts = append(attempts, &attempt{phone: op.sender, op: op})
		}
	}

	var group sync.WaitGroup
	for _, a := range attempts {
		a.replica = drawElement(s, s.replicas...)
		group.Go(func() { a.err = s.sendAttempt(a) })
	}
	group.Wait()
	s.recordOutcomes(attempts)
}

func (s *simulation) sendAttempt(a *attempt) error {
	ctx, caller := s.t.Context(), newCaller(a.replica, a.phone.session)
	switch {
	case a.op == nil:
		return a.phone.syncRecords(ctx, a.replica)
	case a.op.name == deleteAccountOp:
		response, err := caller.SendRequest(ctx, http.MethodDelete, "/me", nil, nil)
		if err != nil {
			return err
		}
		return response.Decode(nil)
	default:
		return caller.SendOp(ctx, a.op.clientID, a.op.name, a.op.payload, nil)
	}
}

// recordOutcomes adds the accepted ops to the model, and requires a rule to explain each failure.
func (s *simulation) recordOutcomes(attempts []*attempt) {
	for _, a := range attempts {
		if a.err != nil || a.op == nil || slices.Contains(s.acceptedOps, a.op) {
			continue
		}
		s.acceptedOps = append(s.acceptedOps, a.op)
		if a.op.name == deleteAccountOp {
			s.phones = slices.DeleteFunc(s.phones, func(p *phone) bool { return p == a.phone })
			s.addUser(a.phone.session.User.Roles...)
		}
	}
	for _, a := range attempts {
		if a.err == nil {
			continue
		}
		unexpectedCodes := []domain.ErrorCode{
			"", domain.ErrorCodeInternalError, domain.ErrorCodeServiceUnavailable,
			domain.ErrorCodeInvalidInput, domain.ErrorCodeClientIDConflict, domain.ErrorCodeRateLimited,
		}
		if slices.Contains(s.phones, a.phone) {
			unexpectedCodes = append(unexpectedCodes, domain.ErrorCodeUnauthorized)
		}
		require.NotContains(s.t, unexpectedCodes, domain.GetErrorCode(a.err), "op %+v: %v", a.op, a.err)
	}
}

func (s *simulation) drawChance(probability float64) bool {
	return s.random.Float64() < probability
}

func (s *simulation) drawID() uuid.UUID {
	return uuid.NewMD5(uuid.Nil, fmt.Append(nil, s.random.Uint64()))
}

func drawElement[Element any](s *simulation, elements ...Element) Element {
	return elements[s.random.IntN(len(elements))]
}
