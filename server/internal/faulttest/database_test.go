package faulttest

import (
	"context"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"degul.app/server/dev/devdb"
	"degul.app/server/dev/testdb"
)

// maxPoolSize leaves one connection for jobs while every writer of a workload is blocked.
const maxPoolSize = writerCount + 1

// testDatabase is a database that instances reach through proxy, and the test directly.
type testDatabase struct {
	database   devdb.Database
	proxy      *proxy
	connection *pgx.Conn
}

func createDatabase(t *testing.T) *testDatabase {
	t.Helper()
	database := testdb.CreateDatabase(t)

	connection, err := pgx.Connect(t.Context(), database.URL())
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close(context.Background()) })

	proxy := startProxy(t)
	proxy.setUpstream(pgconn.NetworkAddress(connection.Config().Host, connection.Config().Port))
	return &testDatabase{database: database, proxy: proxy, connection: connection}
}

// buildURL returns the DATABASE_URL of an instance.
func (d *testDatabase) buildURL(poolSize int) string {
	return d.database.
		WithParameter("host", d.proxy.address.IP.String()).
		WithParameter("port", strconv.Itoa(d.proxy.address.Port)).
		WithParameter("pool_max_conns", strconv.Itoa(poolSize)).
		URL()
}

func (d *testDatabase) execSQL(t *testing.T, statement string) {
	t.Helper()
	_, err := d.connection.Exec(t.Context(), statement)
	require.NoError(t, err)
}

// countRows returns the result of "SELECT count(*) FROM " + fromClause.
func (d *testDatabase) countRows(t *testing.T, fromClause string) int {
	t.Helper()
	var rowCount int
	require.NoError(t, d.connection.QueryRow(t.Context(), "SELECT count(*) FROM "+fromClause).Scan(&rowCount))
	return rowCount
}

func (d *testDatabase) listIDs(t *testing.T, query string) []uuid.UUID {
	t.Helper()
	rows, err := d.connection.Query(t.Context(), query)
	require.NoError(t, err)
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	require.NoError(t, err)
	return ids
}

// waitForJobs returns when every job that has been committed so far has succeeded.
func (d *testDatabase) waitForJobs(t *testing.T) {
	t.Helper()
	waitUntil(t, "the outbox is empty", func() bool { return d.countRows(t, "outbox") == 0 })
}
