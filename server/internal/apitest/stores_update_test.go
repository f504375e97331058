package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func (c *testClient) updateStore(t *testing.T, storeID uuid.UUID, overrides object) apigen.Store {
	t.Helper()
	return decodeBody[apigen.Store](t, c.put(t, buildStorePath(storeID), buildStoreInput(overrides)), http.StatusOK)
}

func TestUpdateStore_ReplacesAllFields(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	store := owner.createStoreWith(t, object{"phone": "02-123-4567"})

	store = owner.updateStore(t, store.ID, object{"name": "Renamed"})

	assert.Equal(t, "Renamed", store.Name)
	assert.Nil(t, store.Phone)
}

func TestUpdateStore_DerivesGeohashFromNewPosition(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)

	store := owner.updateStore(t, owner.createStore(t).ID, object{"lat": 35.6984, "lng": 139.7731})

	assert.Equal(t, "xn77h", store.Geohash[:5])
}

func TestUpdateStore_DerivesTimeZoneFromNewPosition(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)

	store := owner.updateStore(t, owner.createStore(t).ID, object{"lat": 35.6984, "lng": 139.7731})

	assert.Equal(t, "Asia/Tokyo", store.TimeZone)
}

func TestUpdateStore_UsesFirstImageAsCover(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	first, second := owner.uploadImage(t), owner.uploadImage(t)
	store := owner.createStoreWith(t, object{"images": []string{first.URL, second.URL}})

	store = owner.updateStore(t, store.ID, object{"images": []string{second.URL, first.URL}})

	assert.Equal(t, &second.ThumbnailURL, store.ThumbnailURL)
}

func TestUpdateStore_DeletesRemovedImage(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	store := owner.createStoreWith(t, object{"images": owner.uploadImages(t, 1)})

	owner.updateStore(t, store.ID, nil)

	assert.Equal(t, http.StatusNotFound, owner.get(t, store.Images[0]).status)
}
