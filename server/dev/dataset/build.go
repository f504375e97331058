package dataset

import (
	"context"
	"crypto/sha256"
	"embed"
	"fmt"
	"io/fs"
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"

	"degul.app/server/dev/devdb"
	"degul.app/server/internal/postgres"
	"degul.app/server/migrations"
)

// sourceFiles holds the scripts that derive rows from the copied ones, and the generator for its fingerprint.
//
//go:embed *.go derive/*.sql
var sourceFiles embed.FS

// PrepareDatabase returns the database of the data set on the server of DATABASE_URL. It replaces
// that database unless it was completed with the same schema, generator, seed and end time.
func (d Dataset) PrepareDatabase(ctx context.Context) (devdb.Database, error) {
	database, err := devdb.LoadDatabase()
	if err != nil {
		return database, err
	}
	database = database.WithName(fmt.Sprintf("degul_bench_%dx_seed%d", d.Scale, d.Seed))

	fingerprint, err := d.computeFingerprint()
	if err != nil || hasFingerprint(ctx, database, fingerprint) {
		return database, err
	}

	slog.InfoContext(ctx, "generating data", "database", database.Name(), "posts", d.Posts.Count, "seed", d.Seed)
	if err := database.Drop(ctx); err != nil {
		return database, err
	}
	if err := database.CreateAndMigrate(ctx); err != nil {
		return database, err
	}
	pool, err := postgres.OpenPool(ctx, database.
		WithParameter("pool_max_conns", "4").
		WithParameter("work_mem", "128MB").
		WithParameter("maintenance_work_mem", "512MB").URL())
	if err != nil {
		return database, err
	}
	defer pool.Close()

	if err := d.populate(ctx, pool); err != nil {
		return database, err
	}
	_, err = pool.Exec(ctx, "COMMENT ON TABLE posts IS '"+fingerprint+"'")
	return database, err
}

func (d Dataset) populate(ctx context.Context, pool *pgxpool.Pool) error {
	scripts, err := readFiles(sourceFiles, "derive/*.sql")
	if err != nil {
		return err
	}
	return runBulkLoad(ctx, pool, func() error {
		if err := d.copyTables(ctx, pool); err != nil {
			return err
		}
		return execStages(ctx, pool, []string{"ANALYZE"}, scripts, []string{"VACUUM FULL stores, goods_tags"})
	})
}

func (d Dataset) computeFingerprint() (string, error) {
	digest := sha256.New()
	fmt.Fprint(digest, d.Seed, d.EndTime)
	for _, source := range []struct {
		files   fs.FS
		pattern string
	}{{migrations.Files, "*.up.sql"}, {sourceFiles, "*.go"}, {sourceFiles, "derive/*.sql"}} {
		contents, err := readFiles(source.files, source.pattern)
		if err != nil {
			return "", err
		}
		fmt.Fprint(digest, contents)
	}
	return fmt.Sprintf("%x", digest.Sum(nil)), nil
}

// hasFingerprint is false if database is missing or incomplete.
func hasFingerprint(ctx context.Context, database devdb.Database, expected string) bool {
	pool, err := postgres.OpenPool(ctx, database.URL())
	if err != nil {
		return false
	}
	defer pool.Close()

	var actual string
	err = pool.QueryRow(ctx, `SELECT obj_description('posts'::regclass, 'pg_class')`).Scan(&actual)
	return err == nil && actual == expected
}

func readFiles(files fs.FS, pattern string) ([]string, error) {
	paths, err := fs.Glob(files, pattern)
	if err != nil {
		return nil, err
	}

	var contents []string
	for _, path := range paths {
		content, err := fs.ReadFile(files, path)
		if err != nil {
			return nil, err
		}
		contents = append(contents, string(content))
	}
	return contents, nil
}
