package gtfs

import (
	"context"

	"bimmel/server/internal/geo"
)

// A transfer that needs a higher speed along the straight line is a fault of the feed. The tolerance allows for
// inexact positions.
const (
	maxTransferMetersPerSecond = 2.5
	positionToleranceMeters    = 100
)

func (im *importer) readTransfers(ctx context.Context) error {
	return im.readTable(ctx, table{name: "transfers.txt", isOptional: true, bind: im.bindTransfers})
}

func (im *importer) bindTransfers(header *header) func(*row) {
	fromStop, toStop := header.findColumn("from_stop_id"), header.findColumn("to_stop_id")
	fromRoute, toRoute := header.findColumn("from_route_id"), header.findColumn("to_route_id")
	fromTrip, toTrip := header.findColumn("from_trip_id"), header.findColumn("to_trip_id")
	transferType, minTime := header.requireColumn("transfer_type"), header.findColumn("min_transfer_time")
	return func(row *row) {
		areKept := func(ids *idTable, from, to column) bool {
			_, hasFrom := ids.find(row.getRaw(from))
			_, hasTo := ids.find(row.getRaw(to))
			return (hasFrom || row.getRaw(from) == "") && (hasTo || row.getRaw(to) == "")
		}
		if !areKept(&im.stopIDs, fromStop, toStop) || !areKept(&im.routeIDs, fromRoute, toRoute) || !areKept(&im.tripIDs, fromTrip, toTrip) {
			if im.regionStopIDs[row.getRaw(fromStop)] || im.regionStopIDs[row.getRaw(toStop)] {
				im.skipRow("transfers.txt: a stop, route or trip is unknown or outside the region")
			}
			return
		}
		transfer := Transfer{
			FromStopID: row.getString(fromStop), ToStopID: row.getString(toStop),
			FromRouteID: row.getString(fromRoute), ToRouteID: row.getString(toRoute),
			FromTripID: row.getString(fromTrip), ToTripID: row.getString(toTrip),
			Type:       TransferType(row.getInt(transferType, int(TransferReboard))),
			MinSeconds: NoTime,
		}
		if row.getRaw(minTime) != "" {
			transfer.MinSeconds = int32(row.getInt(minTime, maxHours*3600))
		}
		if reason := im.checkTransfer(&transfer); reason != "" {
			im.skipRow(reason)
			return
		}
		im.feed.Transfers = append(im.feed.Transfers, transfer)
		row.retain(entityBytes)
	}
}

// checkTransfer returns the reason to skip transfer, or "".
func (im *importer) checkTransfer(transfer *Transfer) string {
	if transfer.Type >= TransferInSeat {
		return ""
	}
	from, hasFrom := im.stopIDs.find(transfer.FromStopID)
	to, hasTo := im.stopIDs.find(transfer.ToStopID)
	if !hasFrom || !hasTo {
		return "transfers.txt: from_stop_id or to_stop_id is empty"
	}
	meters := geo.Distance(im.feed.Stops[from].Position, im.feed.Stops[to].Position)
	if transfer.HasMinTime() && meters > positionToleranceMeters+maxTransferMetersPerSecond*float64(transfer.MinSeconds) {
		return "transfers.txt: min_transfer_time is too short for the distance"
	}
	return ""
}
