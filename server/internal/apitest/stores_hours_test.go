package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

var seoulZone = time.FixedZone("KST", 9*60*60)

// buildSeoulTime returns a time in the week that starts on Monday 1 March 2027, so day is also the weekday.
func buildSeoulTime(day, hour int) time.Time {
	return time.Date(2027, time.March, day, hour, 0, 0, 0, seoulZone)
}

func buildHours(opensAt, closesAt string, weekdays ...int) []apigen.DailyHours {
	return mapItems(weekdays, func(weekday int) apigen.DailyHours {
		return apigen.DailyHours{Weekday: weekday, OpensAt: opensAt, ClosesAt: closesAt}
	})
}

func buildOpenState(isOpen bool, changeDay, changeHour int) *apigen.OpenState {
	changeTime := buildSeoulTime(changeDay, changeHour)
	return &apigen.OpenState{IsOpen: isOpen, NextChange: &apigen.OpenStateChange{
		At: changeTime.UnixMilli(), Weekday: (changeDay-1)%7 + 1, Time: changeTime.Format("15:04"),
	}}
}

func TestOpenState_IsDerivedFromOpeningHours(t *testing.T) {
	t.Parallel()
	mondayAtOneAM := buildSeoulTime(1, 1)
	owner := newTestServer(t, withFixedClock(mondayAtOneAM)).createMember(t)

	for name, testCase := range map[string]struct {
		hours    []apigen.DailyHours
		expected *apigen.OpenState
	}{
		"unknown hours":             {[]apigen.DailyHours{}, nil},
		"before opening":            {buildHours("11:00", "22:00", 1), buildOpenState(false, 1, 11)},
		"at opening":                {buildHours("01:00", "22:00", 1), buildOpenState(true, 1, 22)},
		"at closing, for a week":    {buildHours("00:00", "01:00", 1), buildOpenState(false, 8, 0)},
		"closed today":              {buildHours("00:00", "22:00", 7), buildOpenState(false, 7, 0)},
		"past midnight from Sunday": {buildHours("18:00", "02:00", 7), buildOpenState(true, 1, 2)},
		"past midnight from Monday": {buildHours("18:00", "02:00", 1), buildOpenState(false, 1, 18)},
		"two whole days":            {buildHours("00:00", "00:00", 2, 1), buildOpenState(true, 3, 0)},
		"always open":               {buildHours("09:00", "09:00", 1, 2, 3, 4, 5, 6, 7), &apigen.OpenState{IsOpen: true}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, owner.createStoreWith(t, object{"openingHours": testCase.hours}).OpenState)
		})
	}
}

func TestOpenState_FollowsDaylightSavingTimeOfStore(t *testing.T) {
	t.Parallel()
	saturdayBeforeChange := time.Date(2027, time.March, 13, 17, 0, 0, 0, time.UTC)
	owner := newTestServer(t, withFixedClock(saturdayBeforeChange)).createMember(t)

	newYorkStore := owner.createStoreWith(t, object{"lat": 40.71, "lng": -74.0, "openingHours": buildHours("10:00", "18:00", 7)})

	expected := time.Date(2027, time.March, 14, 14, 0, 0, 0, time.UTC)
	assert.Equal(t, expected.UnixMilli(), newYorkStore.OpenState.NextChange.At)
}

func TestListStoresInArea_FiltersByOpenNow(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t, withFixedClock(buildSeoulTime(2, 1))).createMember(t)
	owner.createStoreWith(t, object{"name": "Open", "openingHours": buildHours("18:00", "02:00", 1)})
	owner.createStoreWith(t, object{"name": "Closed", "openingHours": buildHours("11:00", "22:00", 1, 2)})
	owner.createStoreWith(t, object{"name": "Unknown"})

	area := owner.listStoresInArea(t, hongdaeViewport+"&openNow=true")

	assert.Equal(t, []string{"Open"}, listStoreNames(area.Items))
}

func TestCreateStore_SortsHoursByWeekday(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)

	store := owner.createStoreWith(t, object{"openingHours": buildHours("11:00", "22:00", 7, 1)})

	assert.Equal(t, buildHours("11:00", "22:00", 1, 7), store.OpeningHours)
}

func TestCreateStore_RejectsInvalidHours(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)

	for name, hours := range map[string][]apigen.DailyHours{
		"repeated weekday": buildHours("11:00", "22:00", 1, 2, 1),
		"weekday 0":        buildHours("11:00", "22:00", 0),
		"hour 24":          buildHours("11:00", "24:00", 1),
	} {
		t.Run(name, func(t *testing.T) {
			assertFieldError(t, owner.post(t, "/stores", buildStoreInput(object{"openingHours": hours})), "openingHours", "invalid")
		})
	}
}
