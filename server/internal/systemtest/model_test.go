package systemtest

import (
	"flag"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/internal/api"
)

const opsPerRun = 1000

var (
	opCount   = flag.Int("ops", 2*opsPerRun, "the number of random ops, in runs of 1,000")
	firstSeed = flag.Uint64("seed", 1, "the seed of the first run; each further run takes the next")
)

// A seed fixes the random choices. The order in which concurrent ops commit still varies.
func TestRandomOpsMatchModel(t *testing.T) {
	t.Parallel()
	acceptedCounts := map[string]int{}
	for run := range uint64(*opCount / opsPerRun) {
		t.Run(fmt.Sprintf("seed=%d", *firstSeed+run), func(t *testing.T) {
			s := newSimulation(t, *firstSeed+run)
			for s.sentCount < opsPerRun {
				s.sendBatch()
			}

			s.checkInvariants()
			s.checkCommittedOps()
			s.checkAmounts()
			s.checkAuditTrail()
			s.checkPhones()
			for _, op := range s.acceptedOps {
				acceptedCounts[op.name]++
			}
		})
	}

	t.Logf("accepted ops: %v", acceptedCounts)
	spec, err := api.GetSpec()
	require.NoError(t, err)
	for op := range spec.Components.Schemas["OpPayloads"].Value.Properties {
		assert.Positive(t, acceptedCounts[op], "no %s was accepted: add or weight its generator", op)
	}
}
