package httpapi

import (
	"cmp"

	"github.com/google/uuid"

	"degul.app/server/internal/apigen"
	"degul.app/server/internal/media"
	"degul.app/server/internal/stores"
)

func (a *API) presentStoreReference(store stores.Reference) *apigen.StoreReference {
	if store.ID == uuid.Nil || store.IsOwnerBlocked {
		return nil
	}
	return &apigen.StoreReference{
		ID:           store.ID,
		OwnerID:      store.OwnerID,
		Name:         store.Name,
		ThumbnailURL: a.Media.BuildThumbnailURL(store.CoverImageID),
	}
}

func (a *API) presentStoreSummary(store stores.Summary) apigen.StoreSummary {
	return apigen.StoreSummary{
		ID:           store.ID,
		Name:         store.Name,
		Categories:   convertStrings[apigen.Category](store.Categories),
		ThumbnailURL: a.Media.BuildThumbnailURL(store.CoverImageID),
		Lat:          store.Lat,
		Lng:          store.Lng,
		Address:      store.Address,
		ReviewCount:  store.ReviewCount,
		RatingSum:    store.RatingSum,
		OpenState:    presentOpenState(store.OpenState),
		MatchedGoods: presentGoodsMatch(store.MatchedGoods),
		MatchedTag:   omitZero(store.MatchedTag),
		Status:       apigen.ContentStatus(store.Status),
		CreatedAt:    store.CreatedAt.UnixMilli(),
	}
}

func (a *API) presentStore(store stores.Store) apigen.Store {
	return apigen.Store{
		ID:             store.ID,
		Name:           store.Name,
		Categories:     convertStrings[apigen.Category](store.Categories),
		ThumbnailURL:   a.Media.BuildThumbnailURL(store.CoverImageID),
		Lat:            store.Lat,
		Lng:            store.Lng,
		Address:        store.Address,
		ReviewCount:    store.ReviewCount,
		RatingSum:      store.RatingSum,
		OpenState:      presentOpenState(store.OpenState),
		Status:         apigen.ContentStatus(store.Status),
		CreatedAt:      store.CreatedAt.UnixMilli(),
		OwnerID:        store.Owner.ID,
		Owner:          a.presentAuthor(store.Owner),
		Description:    store.Description,
		Tags:           store.Tags,
		Images:         a.Media.BuildURLs(store.ImageIDs, media.VariantFull),
		Phone:          omitZero(store.Phone),
		Website:        omitZero(store.Website),
		Geohash:        store.Geohash,
		PostCount:      store.PostCount,
		StorePostCount: store.StorePostCount,
		RatingCounts:   store.RatingCounts,
		OpeningHours:   mapSlice(store.OpeningHours, presentDailyHours),
		TimeZone:       store.TimeZone,
		Saved:          store.IsSaved,
		HiddenReason:   (*apigen.ReportReason)(store.HiddenReason),
		UpdatedAt:      store.UpdatedAt.UnixMilli(),
	}
}

// presentOpenState returns nil if the hours are unknown.
func presentOpenState(state stores.OpenState) *apigen.OpenState {
	if state.IsOpen == nil {
		return nil
	}

	openState := &apigen.OpenState{IsOpen: *state.IsOpen}
	if state.NextChangeAt != nil {
		const sunday = 7 // time.Sunday is 0.
		openState.NextChange = &apigen.OpenStateChange{
			At:      state.NextChangeAt.UnixMilli(),
			Weekday: cmp.Or(int(state.NextChangeLocalTime.Weekday()), sunday),
			Time:    state.NextChangeLocalTime.Format(stores.LocalTimeLayout),
		}
	}
	return openState
}

func presentDailyHours(hours stores.DailyHours) apigen.DailyHours {
	return apigen.DailyHours{Weekday: hours.Weekday, OpensAt: hours.OpensAt, ClosesAt: hours.ClosesAt}
}
