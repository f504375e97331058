package postgres

import (
	"context"
	"encoding/json"

	goccyjson "github.com/goccy/go-json"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerCodecs replaces pgx's codecs for uuid and jsonb with faster ones.
func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	uuidType := &pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}}
	connection.TypeMap().RegisterTypes([]*pgtype.Type{
		uuidType,
		{Name: "_uuid", OID: pgtype.UUIDArrayOID, Codec: &pgtype.ArrayCodec{ElementType: uuidType}},
		{Name: "jsonb", OID: pgtype.JSONBOID, Codec: &pgtype.JSONBCodec{Marshal: json.Marshal, Unmarshal: goccyjson.Unmarshal}},
	})
	return nil
}
