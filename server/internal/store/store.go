// Package store keeps Hirfa's records in PostgreSQL: a file per entity, a transaction per op.
package store

import (
	"context"
	"database/sql"
	"fmt"
	"runtime"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const statementTimeout = "10s"

// Store is the database. It is safe for concurrent use.
type Store struct {
	db   *gorm.DB
	pool *sql.DB
	// exportSemaphore holds one element per running export.
	exportSemaphore chan struct{}
}

// Open connects to a migrated database. getTime is the clock for every stored timestamp.
func Open(databaseURL string, getTime func() time.Time) (*Store, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectionConfig.RuntimeParams["statement_timeout"] = statementTimeout
	connectionConfig.RuntimeParams["timezone"] = "UTC"

	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerCodecs))
	connectionCount := max(8, 2*runtime.GOMAXPROCS(0))
	pool.SetMaxOpenConns(connectionCount)
	pool.SetMaxIdleConns(connectionCount)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// The default logger prints bound values, which are personal data.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		// PostgreSQL stores microseconds, so a returned record equals the stored one.
		NowFunc: func() time.Time { return getTime().UTC().Truncate(time.Microsecond) },
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return &Store{db: db, pool: pool, exportSemaphore: make(chan struct{}, maxConcurrentExports)}, nil
}

func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	// A uuid.UUID gives its value as text. pgx would first try, and fail, to encode that in binary.
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "uuid",
		OID:   pgtype.UUIDOID,
		Codec: &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}},
	})
	return nil
}

// Close closes every connection.
func (s *Store) Close() error {
	return s.pool.Close()
}

// Ping reports whether the database answers.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.PingContext(ctx)
}
