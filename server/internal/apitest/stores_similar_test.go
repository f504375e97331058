package apitest

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestListSimilarStores_ComparesNames(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	owner.createStoreWith(t, object{"name": "Orbit Capsules", "lat": 37.55, "lng": 126.92})

	for name, expectedCount := range map[string]int{
		"ORBITCAPSULES": 1, "Orbit": 1, "Orbit Capsules Hongdae": 1, "Orbet Capsule": 1,
		"Capsule Corner": 0, "O": 0,
	} {
		t.Run(name, func(t *testing.T) {
			assert.Len(t, owner.listStores(t, "/stores/similar?lat=37.55&lng=126.92&name="+url.QueryEscape(name)), expectedCount)
		})
	}
}

func TestListSimilarStores_CoversHundredMeters(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	owner.createStoreWith(t, object{"name": "Orbit, 89 m north", "lat": 37.5508, "lng": 126.92})
	owner.createStoreWith(t, object{"name": "Orbit, 125 m north-east", "lat": 37.5508, "lng": 126.921})

	similar := owner.listStores(t, "/stores/similar?lat=37.55&lng=126.92&name=Orbit")

	assert.Equal(t, []string{"Orbit, 89 m north"}, listStoreNames(similar))
}

func TestListSimilarStores_ReturnsAtMostFive(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	for range 6 {
		owner.createStoreWith(t, object{"name": "Orbit", "lat": 37.55, "lng": 126.92})
	}

	similar := owner.listStores(t, "/stores/similar?lat=37.55&lng=126.92&name=Orbit")

	assert.Len(t, similar, 5)
}
