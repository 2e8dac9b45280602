package gtfs

import (
	"fmt"
	"strconv"
)

// maxHours bounds a stop time. The longest trains of the national feed end near 39:00:00.
const maxHours = 240

// ParseTime converts H:MM:SS or HH:MM:SS to seconds since the start of the service day. Hours may exceed 24.
func ParseTime(text string) (int32, error) {
	if n := len(text); n >= len("H:MM:SS") && text[n-6] == ':' && text[n-3] == ':' {
		hours, hoursErr := strconv.ParseUint(text[:n-6], 10, 8)
		minutes, minutesErr := strconv.ParseUint(text[n-5:n-3], 10, 8)
		seconds, secondsErr := strconv.ParseUint(text[n-2:], 10, 8)
		if hoursErr == nil && minutesErr == nil && secondsErr == nil && hours < maxHours && minutes < 60 && seconds < 60 {
			return int32(hours*3600 + minutes*60 + seconds), nil
		}
	}
	return 0, fmt.Errorf("%.80q is not a time of the form HH:MM:SS below %d hours", text, maxHours)
}
