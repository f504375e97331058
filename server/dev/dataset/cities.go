package dataset

import "github.com/paulmach/orb"

// City is a centre around which stores have a normal distribution.
type City struct {
	Name   string
	Center orb.Point
	// spreadDegrees is the standard deviation of the latitude.
	spreadDegrees float64
	storeShare    float64
}

// Seoul is the city with the most stores.
var Seoul = City{"서울", orb.Point{126.98, 37.55}, 0.06, 0.5}

var otherCities = []City{
	{"부산", orb.Point{129.06, 35.18}, 0.04, 0.12},
	{"인천", orb.Point{126.70, 37.46}, 0.03, 0.08},
	{"대구", orb.Point{128.60, 35.87}, 0.03, 0.08},
	{"대전", orb.Point{127.38, 36.35}, 0.03, 0.06},
	{"광주", orb.Point{126.85, 35.16}, 0.03, 0.06},
	{"충북", orb.Point{127.80, 36.60}, 0.40, 0.10},
}

// DrawLocation returns a coordinate with the distribution of the stores, and its city.
func (r Random) DrawLocation() (orb.Point, City) {
	const longitudeScale = 1.25
	city := r.drawCity()
	return orb.Point{
		city.Center.Lon() + r.NormFloat64()*city.spreadDegrees*longitudeScale,
		city.Center.Lat() + r.NormFloat64()*city.spreadDegrees,
	}, city
}

func (r Random) drawCity() City {
	remainingShare := r.Float64()
	for _, city := range otherCities {
		if remainingShare -= city.storeShare; remainingShare < 0 {
			return city
		}
	}
	return Seoul
}
