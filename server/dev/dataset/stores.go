package dataset

import (
	"fmt"
	"strings"
	"time"

	"github.com/pierrre/geohash"

	"degul.app/server/internal/stores"
	"degul.app/server/internal/textnorm"
)

// Categories holds the store categories, most common first.
var Categories = []string{"capsule_toys", "figures", "character_goods", "trading_cards", "lottery_prize_goods", "other"}

func (d Dataset) generateStores(random Random, addRow rowWriter) {
	for index := range d.Stores.Count {
		createdAt := d.Stores.GetTime(index)
		point, city := random.DrawLocation()
		name := d.Vocabulary.DrawWord(random) + " " + random.DrawString("가챠샵", "토이", "피규어샵", "Toys", "Cards")
		address := fmt.Sprintf("%s %s로 %d", city.Name, d.Vocabulary.DrawWord(random), 1+random.IntN(200))
		tags := []string{d.Vocabulary.DrawWord(random), d.Vocabulary.DrawWord(random)}[:random.IntN(3)]
		searchKey := stores.BuildSearchKey(stores.Input{Name: name, Address: address, Tags: tags})
		categories := Categories[random.drawZipfRank(len(Categories)-1):][:1+random.IntN(2)]
		description, _ := d.Vocabulary.DrawText(random)

		addRow(d.Stores.GetID(index), d.Users.GetID(d.getOwnerIndex(index)), name, textnorm.BuildKey(name), searchKey,
			categories, description, tags, random.drawImageIDs(createdAt), "02-123-4567", "https://shop.example",
			point.Lat(), point.Lon(), geohash.Encode(point.Lat(), point.Lon(), 9), address, "Asia/Seoul",
			random.drawOpeningHours(), getStatus(index), createdAt, createdAt)
	}
}

func (d Dataset) getOwnerIndex(storeIndex int) int {
	return newRandom(d.Seed, uint64(storeIndex)).DrawPopularIndex(d.Users)
}

// drawOpeningHours returns unknown hours for a fifth of the stores.
func (r Random) drawOpeningHours() []stores.DailyHours {
	openingHours := []stores.DailyHours{}
	if r.DrawBool(0.2) {
		return openingHours
	}

	opensAt, closesAt := r.DrawString("09:00", "10:30", "12:00"), r.DrawString("19:00", "21:30", "23:00")
	if r.DrawBool(0.2) {
		opensAt, closesAt = "00:00", "00:00"
	}
	for weekday := 1 + r.IntN(2); weekday <= 7; weekday++ {
		openingHours = append(openingHours, stores.DailyHours{Weekday: weekday, OpensAt: opensAt, ClosesAt: closesAt})
	}
	return openingHours
}

func (d Dataset) generateReviews(random Random, addRow rowWriter) {
	for index := range d.Stores.Count {
		for _, authorIndex := range random.drawDistinctIndexes(d.Users, 4) {
			if authorIndex == d.getOwnerIndex(index) {
				continue
			}
			createdAt := d.drawTime(random, historyDuration)
			text, _ := d.Vocabulary.DrawText(random)
			addRow(random.buildID(createdAt), d.Stores.GetID(index), d.Users.GetID(authorIndex),
				5-random.drawZipfRank(5), text, getStatus(random.Int()), createdAt)
		}
	}
}

func (d Dataset) generateGoodsTags(random Random, addRow rowWriter) {
	for index := range d.Stores.Count {
		for _, label := range d.drawDistinctLabels(random, 6) {
			reportedAt := d.drawTime(random, 30*day)
			addRow(random.buildID(reportedAt), d.Stores.GetID(index), d.Users.GetID(random.DrawPopularIndex(d.Users)),
				label, textnorm.BuildKey(label), random.DrawString("in_stock", "sold_out"), reportedAt, getStatus(random.Int()))
		}
	}
}

// drawDistinctLabels returns up to 100 labels, whose keys differ.
func (d Dataset) drawDistinctLabels(random Random, mean float64) []string {
	var labels []string
	isKeyUsed := map[string]bool{}
	for range min(random.drawCount(mean), 100) {
		label := d.Vocabulary.DrawGoodsLabel(random)
		if key := strings.ReplaceAll(label, " ", ""); !isKeyUsed[key] {
			isKeyUsed[key] = true
			labels = append(labels, label)
		}
	}
	return labels
}

func (d Dataset) drawTime(random Random, maxAge time.Duration) time.Time {
	return d.EndTime.Add(-time.Duration(random.Int64N(int64(maxAge))))
}
