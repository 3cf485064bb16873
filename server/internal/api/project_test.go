package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func newProjectUpdate(project domain.Project) domain.ProjectUpdatePayload {
	return domain.ProjectUpdatePayload{
		ID:        project.ID,
		Title:     "Two village wells",
		GoalMinor: project.GoalMinor,
		Currency:  project.Currency,
	}
}

func listProjects(reviewer *testserver.Caller, queue domain.Queue) []domain.Project {
	return testserver.Get[domain.ProjectPage](reviewer, "/admin/projects?queue="+string(queue)).Items
}

func TestOnlyVerifiedProjectSyncs(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)

	testserver.ExecuteOp[domain.Project](giving.Reviewer, "project.create", testserver.NewProjectPayload())

	assert.Equal(t, []domain.Project{giving.Project}, giving.Donor.SyncNextPage().Records.Projects)
}

func TestRejectedProjectReturnsToQueueWhenEdited(t *testing.T) {
	t.Parallel()
	reviewer := testserver.Start(t).CreateUser(domain.RoleReviewer)
	draft := testserver.ExecuteOp[domain.Project](reviewer, "project.create", testserver.NewProjectPayload())

	rejected := testserver.ExecuteOp[domain.Project](reviewer, "project.review",
		domain.ReviewPayload{ID: draft.ID, Decision: domain.DecisionRejected, ReviewNote: "No quote"})
	assert.Equal(t, "No quote", rejected.ReviewNote)
	assert.Equal(t, []domain.Project{rejected}, listProjects(reviewer, domain.QueueDecided))

	edited := testserver.ExecuteOp[domain.Project](reviewer, "project.update", newProjectUpdate(draft))
	assert.Equal(t, []domain.Project{edited}, listProjects(reviewer, domain.QueuePending))
}

func TestProjectRejectionRequiresReason(t *testing.T) {
	t.Parallel()
	reviewer := testserver.Start(t).CreateUser(domain.RoleReviewer)
	draft := testserver.ExecuteOp[domain.Project](reviewer, "project.create", testserver.NewProjectPayload())

	code := reviewer.TryOp("project.review", domain.ReviewPayload{ID: draft.ID, Decision: domain.DecisionRejected})

	assert.Equal(t, domain.ErrorCodeReasonRequired, code)
}

func TestVerifiedProjectCannotBeRejected(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)

	code := giving.Reviewer.TryOp("project.review",
		domain.ReviewPayload{ID: giving.Project.ID, Decision: domain.DecisionRejected, ReviewNote: "No quote"})

	assert.Equal(t, domain.ErrorCodeAlreadyDecided, code)
}

func TestVerifiedProjectKeepsItsCurrency(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)
	update := newProjectUpdate(giving.Project)
	update.Currency = "EUR"

	assert.Equal(t, domain.ErrorCodeCurrencyFixed, giving.Reviewer.TryOp("project.update", update))
}

func TestProjectLifecycleIsAudited(t *testing.T) {
	t.Parallel()
	giving := startGiving(t)

	giving.Reviewer.TryOp("project.close", domain.RecordIDPayload{ID: giving.Project.ID})

	for _, action := range []string{"create", "approve", "close"} {
		entryCount := giving.QueryInt(
			"SELECT count(*) FROM audit_entries WHERE entity = 'project' AND action = $1",
			action,
		)
		assert.Equal(t, 1, entryCount, action)
	}
}
