package gtfs

import (
	"fmt"
	"strconv"
	"strings"
)

// maxHours bounds a stop time. The longest trains of the national feed end near 39:00:00.
const maxHours = 240

// ParseTime converts H:MM:SS or HH:MM:SS to seconds since the start of the service day. Hours may exceed 24.
func ParseTime(text string) (int32, error) {
	hoursText, rest, _ := strings.Cut(text, ":")
	minutesText, secondsText, _ := strings.Cut(rest, ":")
	hours, hoursErr := strconv.ParseUint(hoursText, 10, 8)
	minutes, minutesErr := strconv.ParseUint(minutesText, 10, 8)
	seconds, secondsErr := strconv.ParseUint(secondsText, 10, 8)
	isNumeric := hoursErr == nil && minutesErr == nil && secondsErr == nil
	if !isNumeric || len(minutesText) != 2 || len(secondsText) != 2 || hours >= maxHours || minutes > 59 || seconds > 59 {
		return 0, fmt.Errorf("%.80q is not a time of the form HH:MM:SS below %d hours", text, maxHours)
	}
	return int32(hours*3600 + minutes*60 + seconds), nil
}
