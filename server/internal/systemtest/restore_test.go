package systemtest

import (
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hirfa/dev/testserver"
	"hirfa/internal/domain"
)

func runCommand(t *testing.T, name string, args ...string) {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), name, args...).CombinedOutput()
	require.NoError(t, err, "%s: %s", name, output)
}

func dumpDatabase(t *testing.T, server *testserver.Server) (dumpPath string) {
	t.Helper()
	dumpPath = filepath.Join(t.TempDir(), "hirfa.dump")
	runCommand(t, "pg_dump", "--format=custom", "--file", dumpPath, server.DatabaseURL)
	return dumpPath
}

// restoreDatabase replaces the contents of databaseURL, and starts a server on it.
func restoreDatabase(t *testing.T, dumpPath, databaseURL string) *testserver.Server {
	t.Helper()
	runCommand(t, "pg_restore", "--clean", "--if-exists", "--single-transaction", "--dbname", databaseURL, dumpPath)
	return testserver.StartOnDatabase(t, databaseURL)
}

func TestPhoneReturnsToStateOfRestoredDump(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateMember(500_00)
	deletedDeposit := member.CreateDeposit(40_00)
	dumpPath := dumpDatabase(t, server.Server)
	expectedRecords := syncNewPhone(t, server.Server, member.Session).records
	member.CreateAllocation(server.Program, 200_00)
	member.RequireOp("deposit.delete", testserver.NewIDPayload(deletedDeposit.ID))

	for _, databaseURL := range []string{testserver.CreateDatabase(t), server.DatabaseURL} {
		memberPhone := syncNewPhone(t, server.Server, member.Session)
		require.NotEqual(t, expectedRecords, memberPhone.records)

		require.NoError(t, memberPhone.syncRecords(t.Context(), restoreDatabase(t, dumpPath, databaseURL)))

		assert.Equal(t, expectedRecords, memberPhone.records, databaseURL)
	}
}

func TestOutboxResentAfterRestoreCommitsEachOpOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateUser(domain.RoleMember)
	dumpedDeposit := member.CreateDeposit(500_00)
	dumpPath := dumpDatabase(t, server)
	laterDeposit := member.CreateDeposit(40_00)
	restored := restoreDatabase(t, dumpPath, testserver.CreateDatabase(t))

	for _, deposit := range []domain.Deposit{dumpedDeposit, laterDeposit} {
		payload := testserver.NewDepositPayload(deposit.AmountMinor)
		require.NoError(
			t,
			newCaller(restored, member.Session).SendOp(t.Context(), deposit.ID, "deposit.create", payload, nil),
		)
	}

	assert.Equal(t, 540_00, restored.GetBalance(member))
}

func TestPhoneConvergesOnDumpFromClusterWithHigherTransactionIDs(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithProgram(t)
	member := server.CreateMember(500_00)
	memberPhone := syncNewPhone(t, server.Server, member.Session)
	server.ExecuteSQL(`
		ALTER TABLE programs DISABLE TRIGGER set_change_xid;
		UPDATE programs SET change_xid = '900000000000';
		ALTER TABLE programs ENABLE TRIGGER set_change_xid`)
	restored := restoreDatabase(t, dumpDatabase(t, server.Server), testserver.CreateDatabase(t))
	require.NoError(t, memberPhone.syncRecords(t.Context(), restored))
	require.Contains(t, memberPhone.records, recordKey{"programs", server.Program.ID})

	newCaller(restored, member.Session).CreateAllocation(server.Program, 200_00)
	require.NoError(t, memberPhone.syncRecords(t.Context(), restored))

	assert.Equal(t, syncNewPhone(t, restored, member.Session).records, memberPhone.records)
}
