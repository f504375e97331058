// Package devdb creates and drops databases for development and tests.
package devdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"degul.app/server/internal/postgres"
)

// Database identifies one database on the PostgreSQL server of DATABASE_URL.
type Database struct {
	url url.URL
}

// LoadDatabase returns the database in DATABASE_URL, which defaults to the local degul_dev.
func LoadDatabase() (Database, error) {
	parsed, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///degul_dev"))
	if err != nil || !strings.HasPrefix(parsed.Scheme, "postgres") || len(parsed.Path) < 2 {
		return Database{}, errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database")
	}
	// Development and test data need not survive a crash of PostgreSQL.
	commitMode := cmp.Or(parsed.Query().Get("synchronous_commit"), "off")
	return Database{url: *parsed}.WithParameter("synchronous_commit", commitMode), nil
}

// WithName returns another database on the same server.
func (d Database) WithName(name string) Database {
	d.url.Path = "/" + name
	return d
}

// WithRandomName returns a database on the same server whose name is prefix and a random suffix.
func (d Database) WithRandomName(prefix string) Database {
	return d.WithName(prefix + "_" + strings.ToLower(rand.Text()))
}

// WithParameter returns the same database with a connection parameter added to its URL.
func (d Database) WithParameter(name, value string) Database {
	query := d.url.Query()
	query.Set(name, value)
	d.url.RawQuery = query.Encode()
	return d
}

// WithoutParameter returns the same database with a connection parameter removed from its URL.
func (d Database) WithoutParameter(name string) Database {
	query := d.url.Query()
	query.Del(name)
	d.url.RawQuery = query.Encode()
	return d
}

// Name returns the name of the database.
func (d Database) Name() string {
	return strings.TrimPrefix(d.url.Path, "/")
}

// URL returns the connection URL of the database.
func (d Database) URL() string {
	return d.url.String()
}

// CreateAndMigrate creates the database if it is missing and applies the pending migrations.
func (d Database) CreateAndMigrate(ctx context.Context) error {
	err := postgres.MigrateUp(ctx, d.URL())
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); !ok || pgErr.Code != pgerrcode.InvalidCatalogName {
		return err
	}

	// The C locale has no rules for Korean, which verifies that no query depends on the locale.
	if err := d.execOnServer(ctx, "CREATE DATABASE "+d.quoteName()+" ENCODING 'UTF8' LOCALE 'C' TEMPLATE template0"); err != nil {
		return err
	}
	return postgres.MigrateUp(ctx, d.URL())
}

// CreateFromTemplate creates the database as a copy of template.
func (d Database) CreateFromTemplate(ctx context.Context, template Database) error {
	return d.execOnServer(ctx, "CREATE DATABASE "+d.quoteName()+" TEMPLATE "+template.quoteName())
}

// Drop removes the database if it exists, closing its connections.
func (d Database) Drop(ctx context.Context) error {
	return d.execOnServer(ctx, "DROP DATABASE IF EXISTS "+d.quoteName()+" WITH (FORCE)")
}

func (d Database) quoteName() string {
	return pgx.Identifier{d.Name()}.Sanitize()
}

func (d Database) execOnServer(ctx context.Context, statement string) error {
	pool, err := postgres.OpenPool(ctx, d.WithName("postgres").URL())
	if err != nil {
		return err
	}
	defer pool.Close()

	if _, err := pool.Exec(ctx, statement); err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}
