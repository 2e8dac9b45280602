package timetable

var modeColors = map[Mode]string{
	ModeTram:             "C8102E",
	ModeBus:              "7B3294",
	ModeSuburbanRail:     "00803F",
	ModeRegionalRail:     "4A5561",
	ModeLongDistanceRail: "282D37",
	ModeFerry:            "0069B4",
	ModeCoach:            "5B7F1B",
	ModeCableway:         "8A5A2B",
}

// lineColors is keyed by Line.ID. Saxon feeds carry no colours; these follow the operators' network maps, as
// recorded by the Träwelling line-colors project (CC0).
var lineColors = map[string]string{
	"tram-dresden-1": "E30018", "tram-dresden-2": "EB5B2D", "tram-dresden-3": "E5005A", "tram-dresden-4": "92C255",
	"tram-dresden-6": "FFDD00", "tram-dresden-7": "9E0234", "tram-dresden-8": "229133", "tram-dresden-9": "C8061A",
	"tram-dresden-10": "F9B000", "tram-dresden-11": "C2DDAF", "tram-dresden-12": "006B42", "tram-dresden-13": "FDC300",
	"tram-dresden-20": "000000",

	"suburban-dresden-s1": "4F9551", "suburban-dresden-s2": "F58220", "suburban-dresden-s3": "00B3EF",
	"suburban-dresden-s8": "2D92AD",

	"tram-leipzig-1": "67B337", "tram-leipzig-3": "67B337", "tram-leipzig-n17": "67B337",
	"tram-leipzig-2": "FECB29", "tram-leipzig-8": "FECB29", "tram-leipzig-9": "FECB29",
	"tram-leipzig-4": "233B8D", "tram-leipzig-7": "233B8D", "tram-leipzig-12": "233B8D", "tram-leipzig-15": "233B8D",
	"tram-leipzig-10": "E1001E", "tram-leipzig-11": "E1001E", "tram-leipzig-14": "E1001E", "tram-leipzig-16": "E1001E",
	"tram-leipzig-n10": "E1001E",

	"tram-halle-1": "FBBA00", "tram-halle-2": "EF7C00", "tram-halle-3": "008BD2", "tram-halle-4": "9B1006",
	"tram-halle-5": "0F3F93", "tram-halle-7": "EA5097", "tram-halle-8": "884B00", "tram-halle-9": "ADAF17",
	"tram-halle-10": "336633", "tram-halle-12": "99CC00", "tram-halle-16": "AF1867",

	"regional-c11": "AB98C4", "regional-c13": "62B9BD", "regional-c14": "EDAB53", "regional-c15": "A8342E",

	"tram-zwickau-3": "AD2B23", "tram-zwickau-4": "D02E26",
	"tram-goerlitz-1": "EC1F25", "tram-goerlitz-2": "008346",
}
