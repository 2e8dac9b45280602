package timetable

import (
	"regexp"
	"strings"
)

// nationalID matches the station part of country:district:station[:area[:platform]].
var nationalID = regexp.MustCompile(`^[a-z]{2}:\d+:[^:]+`)

// trimDuplicateSuffix removes the "_G" suffixes with which the national feed repeats a stop.
func trimDuplicateSuffix(id string) string {
	for len(id) > len("_G") && strings.HasSuffix(id, "_G") {
		id = strings.TrimSuffix(id, "_G")
	}
	return id
}

// findNationalStopID returns "de:14612:37" for "de:14612:37:1:1", and "" if id is not a national ID.
func findNationalStopID(id string) string {
	return nationalID.FindString(trimDuplicateSuffix(id))
}

// findDistrictKey returns "14612" for "de:14612:37:1:1", and "" if id is not a German national ID.
func findDistrictKey(id string) string {
	rest, isGerman := strings.CutPrefix(findNationalStopID(id), "de:")
	key, _, _ := strings.Cut(rest, ":")
	if !isGerman {
		return ""
	}
	return key
}
