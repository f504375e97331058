package apitest

import (
	"context"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/access"
	"degul.app/server/internal/stores"
)

// queryRecorder is a pgx.QueryTracer that keeps the last query.
type queryRecorder struct {
	lastQuery pgx.TraceQueryStartData
}

func (r *queryRecorder) TraceQueryStart(ctx context.Context, _ *pgx.Conn, query pgx.TraceQueryStartData) context.Context {
	r.lastQuery = query
	return ctx
}

func (*queryRecorder) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

// explainAreaQuery returns the plan of the statement that the stores service runs for bounds.
func (s *testServer) explainAreaQuery(t *testing.T, bounds orb.Bound) string {
	t.Helper()
	recorder, poolConfig := &queryRecorder{}, s.Pool.Config()
	poolConfig.ConnConfig.Tracer = recorder
	pool, err := pgxpool.NewWithConfig(t.Context(), poolConfig)
	require.NoError(t, err)
	defer pool.Close()

	service := stores.Service{Pool: pool, Now: time.Now}
	_, err = service.ListStoresInArea(t.Context(), access.Viewer{}, stores.AreaFilter{Bounds: bounds})
	require.NoError(t, err)

	var plan string
	query := recorder.lastQuery
	require.NoError(t, pool.QueryRow(t.Context(), "EXPLAIN (FORMAT YAML) "+query.SQL, query.Args...).Scan(&plan))
	return plan
}

func TestListStoresInArea_UsesNearestNeighborScan(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.execSQL(t, `
		INSERT INTO stores (
			id, owner_id, lat, lng, name, name_key, search_key, categories, description, tags, image_ids,
			phone, website, geohash, address, time_zone, opening_hours, created_at, updated_at
		)
		SELECT
			gen_random_uuid(), $1, 37.4 + row_index * 0.005, 126.8 + column_index * 0.005, '', '', '', '{other}', '', '{}', '{}',
			'', '', 'wydm8hmkv', '', 'Asia/Seoul', '[]', now(), now()
		FROM generate_series(1, 60) AS row_index, generate_series(1, 80) AS column_index`,
		server.createMember(t).User.ID)
	server.execSQL(t, "ANALYZE stores")

	plan := server.explainAreaQuery(t, orb.Bound{Min: orb.Point{126.8, 37.4}, Max: orb.Point{127.2, 37.7}})

	assert.Contains(t, plan, `Index Name: "stores_location_index"`)
	assert.Contains(t, plan, `Order By:`)
	assert.Equal(t, 1, strings.Count(plan, `Node Type: "Sort"`), "only the ranking by ground distance sorts")
}
