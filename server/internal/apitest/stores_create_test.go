package apitest

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"degul.app/server/dev/fakeplaces"
	"degul.app/server/internal/apigen"
	"degul.app/server/internal/gazetteer"
)

func buildStorePath(storeID uuid.UUID) string {
	return "/stores/" + storeID.String()
}

// buildStoreInput returns a valid request body with overrides applied.
func buildStoreInput(overrides object) object {
	input := object{
		"name":       "Orbit Capsules",
		"categories": []string{"capsule_toys"},
		"lat":        37.5535,
		"lng":        126.9215,
		"address":    "18 Jandari-ro 6-gil",
	}
	maps.Copy(input, overrides)
	return input
}

func (c *testClient) createStoreWith(t *testing.T, overrides object) apigen.Store {
	t.Helper()
	return decodeBody[apigen.Store](t, c.post(t, "/stores", buildStoreInput(overrides)), http.StatusCreated)
}

func (c *testClient) createStore(t *testing.T) apigen.Store {
	t.Helper()
	return c.createStoreWith(t, nil)
}

func (c *testClient) getStore(t *testing.T, storeID uuid.UUID) apigen.Store {
	t.Helper()
	return decodeBody[apigen.Store](t, c.get(t, buildStorePath(storeID)), http.StatusOK)
}

func TestCreateStore_IsReadableByVisitor(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	owner := server.createMember(t)

	store := owner.createStoreWith(t, object{"description": "180 machines", "images": []string{owner.uploadImage(t).URL}})

	assert.Equal(t, store, server.visitor.getStore(t, store.ID))
}

func TestCreateStore_ComputesGeohash(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)

	store := owner.createStoreWith(t, object{"lat": 57.64911, "lng": 10.40744})

	assert.Equal(t, "u4pruydqq", store.Geohash)
}

func TestCreateStore_RemovesDuplicateTags(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)

	store := owner.createStoreWith(t, object{"tags": []string{"#Swap box", "swapbox", "키링"}})

	assert.Equal(t, []string{"Swap box", "키링"}, store.Tags)
}

func TestCreateStore_FailsForTimeZoneThatDatabaseDoesNotKnow(t *testing.T) {
	t.Parallel()
	server := newTestServer(t, func(s *testServer) {
		s.dependencies.Gazetteer = fakeplaces.Gazetteer{Location: gazetteer.Location{TimeZone: "Asia/Unknown"}}
	})

	response := server.createMember(t).post(t, "/stores", buildStoreInput(nil))

	assertProblem(t, response, http.StatusInternalServerError, "internal")
	assert.Empty(t, server.visitor.listStoresInArea(t, hongdaeViewport).Items)
}

func TestCreateStore_RemovesDuplicateCategories(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)

	store := owner.createStoreWith(t, object{"categories": []string{"figures", "other", "figures"}})

	assert.Equal(t, []apigen.Category{"figures", "other"}, store.Categories)
}
