// Package devdb creates and drops the databases of the dev server and the tests.
package devdb

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const undefinedDatabaseCode = "3D000"

// CreateIfMissing creates the database that databaseURL names, unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err == nil {
		return connection.Close(ctx)
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == undefinedDatabaseCode {
		return executeOnCluster(ctx, databaseURL, "CREATE DATABASE %s")
	}
	return fmt.Errorf("PostgreSQL is unreachable. Start it, or set DATABASE_URL to its address.\n%w", err)
}

// Drop drops the database that databaseURL names, if it exists.
func Drop(ctx context.Context, databaseURL string) error {
	return executeOnCluster(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// IsEmpty reports whether a migrated database has no user.
func IsEmpty(ctx context.Context, databaseURL string) (bool, error) {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return false, err
	}
	defer connection.Close(ctx)

	var isEmpty bool
	err = connection.QueryRow(ctx, "SELECT NOT EXISTS (SELECT FROM users)").Scan(&isEmpty)
	return isEmpty, err
}

// executeOnCluster runs statementFormat, with the database's name, from the maintenance database.
func executeOnCluster(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize())
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	_, err = connection.Exec(ctx, statement)
	return err
}
