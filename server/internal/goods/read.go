package goods

import (
	"context"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/postgres"
)

// BuildStoreTagsQuery returns the query for the tags of storeID that are visible to the viewer,
// highest count first.
func BuildStoreTagsQuery(viewer access.Viewer, storeID uuid.UUID) postgres.Query[Tag] {
	return buildTagsQuery("goods_tags.store_id = @store_id", viewer.BindArgs(postgres.NamedArgs{"store_id": storeID}))
}

// getTag returns the tag with tagID, or ErrNotFound if it or its store is not visible to the viewer.
func getTag(ctx context.Context, querier postgres.Querier, viewer access.Viewer, tagID uuid.UUID) (Tag, error) {
	query := buildTagsQuery("goods_tags.id = @tag_id", viewer.BindArgs(postgres.NamedArgs{"tag_id": tagID}))
	return query.SelectRow(ctx, querier, ErrNotFound)
}

func buildTagsQuery(condition string, args postgres.NamedArgs) postgres.Query[Tag] {
	sql := `
		SELECT
			goods_tags.id, goods_tags.store_id, goods_tags.label, goods_tags.addition_count,
			goods_tags.availability, goods_tags.reported_at, goods_tags.status, goods_tags.hidden_reason,
			EXISTS (SELECT FROM goods_tag_additions WHERE user_id = @viewer_id AND tag_id = goods_tags.id),
			(SELECT id FROM watches WHERE user_id = @viewer_id AND label_key = goods_tags.label_key)
		FROM goods_tags
		JOIN stores ON stores.id = goods_tags.store_id AND ` + access.StoreVisibleSQL + `
		WHERE ` + condition + ` AND ` + access.GoodsTagVisibleSQL + `
		ORDER BY goods_tags.addition_count DESC, goods_tags.id`
	return postgres.Query[Tag]{SQL: sql, Args: args, ListScanTargets: listScanTargets}
}

func listScanTargets(tag *Tag) []any {
	return []any{
		&tag.ID, &tag.StoreID, &tag.Label, &tag.AdditionCount,
		(*string)(&tag.Availability), &tag.ReportedAt, (*string)(&tag.Status), &tag.HiddenReason,
		&tag.IsAddedByViewer, &tag.WatchID,
	}
}
