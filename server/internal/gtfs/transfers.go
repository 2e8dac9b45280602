package gtfs

import "context"

func (im *importer) readTransfers(ctx context.Context) error {
	return im.readTable(ctx, table{name: "transfers.txt", isOptional: true, bind: func(header *header) func(*row) {
		fromStop, toStop := header.findColumn("from_stop_id"), header.findColumn("to_stop_id")
		fromRoute, toRoute := header.findColumn("from_route_id"), header.findColumn("to_route_id")
		fromTrip, toTrip := header.findColumn("from_trip_id"), header.findColumn("to_trip_id")
		transferType, minTime := header.requireColumn("transfer_type"), header.findColumn("min_transfer_time")
		return func(row *row) {
			isKept := func(ids *idTable, from, to column) bool {
				_, hasFrom := ids.find(row.getRaw(from))
				_, hasTo := ids.find(row.getRaw(to))
				return (hasFrom || row.getRaw(from) == "") && (hasTo || row.getRaw(to) == "")
			}
			if !isKept(&im.stopIDs, fromStop, toStop) || !isKept(&im.routeIDs, fromRoute, toRoute) || !isKept(&im.tripIDs, fromTrip, toTrip) {
				return
			}
			transfer := Transfer{
				FromStopID: row.getString(fromStop), ToStopID: row.getString(toStop),
				FromRouteID: row.getString(fromRoute), ToRouteID: row.getString(toRoute),
				FromTripID: row.getString(fromTrip), ToTripID: row.getString(toTrip),
				Type:       TransferType(row.getInt(transferType, int(TransferReboard))),
				MinSeconds: NoTime,
			}
			if transfer.Type < TransferInSeat && (transfer.FromStopID == "" || transfer.ToStopID == "") {
				im.skipRow("transfers.txt: from_stop_id or to_stop_id is empty")
				return
			}
			if row.getRaw(minTime) != "" {
				transfer.MinSeconds = int32(row.getInt(minTime, maxHours*3600))
			}
			im.feed.Transfers = append(im.feed.Transfers, transfer)
			row.retain(entityBytes)
		}
	}})
}
