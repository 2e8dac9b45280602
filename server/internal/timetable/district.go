package timetable

import (
	"math"

	"bimmel/server/internal/geo"
)

// maxTownMeters is the distance from the nearest of areaTowns beyond which a position is in no area.
const maxTownMeters = 22_000

type district struct {
	// name is part of line IDs and must not change.
	name  string
	areas AreaSet
}

// districts is keyed by the district key of a national stop ID.
var districts = map[string]district{
	"14612": {"dresden", NewAreaSet(AreaDresden)},
	"14627": {"meissen", NewAreaSet(AreaDresden)},
	"14628": {"pirna", NewAreaSet(AreaDresden)},
	"14625": {"bautzen", NewAreaSet(AreaDresden, AreaUpperLusatia)},
	"14626": {"goerlitz", NewAreaSet(AreaUpperLusatia)},
	"14511": {"chemnitz", NewAreaSet(AreaChemnitz)},
	"14521": {"erzgebirge", NewAreaSet(AreaChemnitz)},
	"14522": {"mittelsachsen", NewAreaSet(AreaChemnitz)},
	"14524": {"zwickau", NewAreaSet(AreaChemnitz)},
	"14523": {"vogtland", NewAreaSet(AreaVogtland)},
	"14713": {"leipzig", NewAreaSet(AreaLeipzig)},
	"14729": {"leipzigerland", NewAreaSet(AreaLeipzig)},
	"14730": {"nordsachsen", NewAreaSet(AreaLeipzig)},
	"15002": {"halle", NewAreaSet(AreaLeipzig)},
	"15084": {"burgenland", NewAreaSet(AreaLeipzig)},
	"15088": {"saalekreis", NewAreaSet(AreaLeipzig)},
	"16077": {"altenburg", NewAreaSet(AreaLeipzig)},
	"15001": {"dessau", NewAreaSet(AreaLeipzig)},
	"15082": {"bitterfeld", NewAreaSet(AreaLeipzig)},
	"15091": {"wittenberg", NewAreaSet(AreaLeipzig)},
}

// areaTowns approximates the borders between the areas: a position belongs to the area of the nearest town.
var areaTowns = []struct {
	area     Area
	lat, lon float64
}{
	{AreaDresden, 51.05, 13.74},      // Dresden
	{AreaDresden, 51.16, 13.48},      // Meißen
	{AreaDresden, 51.31, 13.29},      // Riesa
	{AreaDresden, 51.19, 13.31},      // Lommatzsch
	{AreaDresden, 51.06, 13.30},      // Nossen
	{AreaDresden, 51.41, 13.45},      // Gröditz
	{AreaDresden, 51.29, 13.74},      // Thiendorf
	{AreaDresden, 50.93, 13.53},      // Klingenberg
	{AreaDresden, 50.77, 13.75},      // Altenberg
	{AreaDresden, 50.92, 14.15},      // Bad Schandau
	{AreaDresden, 51.03, 14.21},      // Neustadt in Sachsen
	{AreaDresden, 51.14, 14.02},      // Großröhrsdorf
	{AreaDresden, 51.27, 14.09},      // Kamenz
	{AreaDresden, 51.44, 14.24},      // Hoyerswerda
	{AreaUpperLusatia, 51.14, 14.24}, // Demitz-Thumitz
	{AreaUpperLusatia, 51.18, 14.43}, // Bautzen
	{AreaUpperLusatia, 51.31, 14.33}, // Königswartha
	{AreaUpperLusatia, 51.08, 14.38}, // Wilthen
	{AreaUpperLusatia, 51.10, 14.67}, // Löbau
	{AreaUpperLusatia, 50.90, 14.81}, // Zittau
	{AreaUpperLusatia, 51.15, 14.98}, // Görlitz
	{AreaUpperLusatia, 51.29, 14.82}, // Niesky
	{AreaUpperLusatia, 51.50, 14.64}, // Weißwasser
	{AreaChemnitz, 50.83, 12.92},     // Chemnitz
	{AreaChemnitz, 50.91, 13.34},     // Freiberg
	{AreaChemnitz, 50.80, 13.54},     // Frauenstein
	{AreaChemnitz, 51.06, 13.18},     // Roßwein
	{AreaChemnitz, 51.12, 13.12},     // Döbeln
	{AreaChemnitz, 51.16, 12.93},     // Leisnig
	{AreaChemnitz, 51.05, 12.80},     // Rochlitz
	{AreaChemnitz, 50.93, 12.71},     // Penig
	{AreaChemnitz, 50.85, 12.47},     // Meerane
	{AreaChemnitz, 50.72, 12.49},     // Zwickau
	{AreaChemnitz, 50.73, 12.37},     // Werdau
	{AreaChemnitz, 50.62, 12.52},     // Kirchberg
	{AreaChemnitz, 50.49, 12.60},     // Eibenstock
	{AreaChemnitz, 50.54, 12.79},     // Schwarzenberg
	{AreaChemnitz, 50.58, 13.00},     // Annaberg-Buchholz
	{AreaChemnitz, 50.66, 13.34},     // Olbernhau
	{AreaVogtland, 50.50, 12.14},     // Plauen
	{AreaVogtland, 50.62, 12.30},     // Reichenbach
	{AreaVogtland, 50.53, 12.41},     // Rodewisch
	{AreaVogtland, 50.36, 12.47},     // Klingenthal
	{AreaVogtland, 50.32, 12.26},     // Adorf
	{AreaLeipzig, 51.34, 12.38},      // Leipzig
	{AreaLeipzig, 51.48, 11.97},      // Halle
	{AreaLeipzig, 51.38, 11.60},      // Querfurt
	{AreaLeipzig, 51.15, 11.81},      // Naumburg
	{AreaLeipzig, 51.05, 12.14},      // Zeitz
	{AreaLeipzig, 50.90, 12.36},      // Schmölln
	{AreaLeipzig, 50.99, 12.44},      // Altenburg
	{AreaLeipzig, 51.05, 12.69},      // Geithain
	{AreaLeipzig, 51.13, 12.80},      // Colditz
	{AreaLeipzig, 51.24, 12.73},      // Grimma
	{AreaLeipzig, 51.24, 13.05},      // Mügeln
	{AreaLeipzig, 51.30, 13.11},      // Oschatz
	{AreaLeipzig, 51.46, 12.63},      // Eilenburg
	{AreaLeipzig, 51.56, 13.00},      // Torgau
	{AreaLeipzig, 51.62, 12.32},      // Bitterfeld
	{AreaLeipzig, 51.83, 12.24},      // Dessau
	{AreaLeipzig, 51.87, 12.65},      // Wittenberg
}

// findAreas returns the area of a stop: by the district key in id, else by position.
func findAreas(id string, position geo.Point) AreaSet {
	key := findDistrictKey(id)
	if key == "" {
		return findNearestArea(position, NewAreaSet(Areas...), maxTownMeters)
	}
	// The district of Bautzen spans two areas, so the position decides among the district's areas.
	return findNearestArea(position, districts[key].areas, math.Inf(1))
}

func findNearestArea(position geo.Point, candidates AreaSet, maxMeters float64) AreaSet {
	var nearest AreaSet
	for _, town := range areaTowns {
		if !candidates.Contains(town.area) {
			continue
		}
		if meters := geo.Distance(position, geo.Point{Lat: town.lat, Lon: town.lon}); meters < maxMeters {
			nearest, maxMeters = NewAreaSet(town.area), meters
		}
	}
	return nearest
}
