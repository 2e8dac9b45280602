openapi: 3.0.3
info:
  title: Bimmel API
  version: 1.0.0
  description: Departures, journeys, vehicles, disruptions and sync for Saxony. Times are RFC 3339 with the feed's offset.

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is alive
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        default:
          $ref: '#/components/responses/Error'

  /readyz:
    get:
      operationId: getReadiness
      summary: Report that a timetable is loaded
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        default:
          $ref: '#/components/responses/Error'

  /feeds/status:
    get:
      operationId: getFeedStatus
      summary: Report the state of each source
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedStatusList'
        default:
          $ref: '#/components/responses/Error'

  /stops:
    get:
      operationId: getStops
      summary: List every stop
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StopIndex'
        '304':
          description: The `If-None-Match` header equals the current `ETag`.
        default:
          $ref: '#/components/responses/Error'

  /departures:
    get:
      operationId: getDepartures
      summary: List a stop's departures or arrivals by expected time
      parameters:
        - $ref: '#/components/parameters/StopIdQuery'
        - name: type
          in: query
          description: Defaults to `departures`.
          schema:
            $ref: '#/components/schemas/BoardType'
        - $ref: '#/components/parameters/TimeQuery'
        - name: lineIds
          in: query
          explode: false
          schema:
            type: array
            items:
              type: string
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 200
            default: 20
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Board'
        default:
          $ref: '#/components/responses/Error'

  /departures/batch:
    post:
      operationId: getDepartureBatch
      summary: List the next departures of several stops
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BoardBatchRequest'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BoardBatch'
        default:
          $ref: '#/components/responses/Error'

  /trips:
    get:
      operationId: getTrip
      summary: List a trip's stops
      parameters:
        - $ref: '#/components/parameters/TripIdQuery'
        - $ref: '#/components/parameters/ServiceDateQuery'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
        default:
          $ref: '#/components/responses/Error'

  /trips/path:
    get:
      operationId: getTripPath
      summary: Get the geometry of a trip or of a part of it
      parameters:
        - $ref: '#/components/parameters/TripIdQuery'
        - $ref: '#/components/parameters/ServiceDateQuery'
        - name: fromStopSequence
          in: query
          description: Defaults to the first stop.
          schema:
            type: integer
        - name: toStopSequence
          in: query
          description: Defaults to the last stop.
          schema:
            type: integer
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Path'
        default:
          $ref: '#/components/responses/Error'

  /offline-packs:
    get:
      operationId: getOfflinePack
      summary: Get seven days of a stop's timetable
      parameters:
        - $ref: '#/components/parameters/StopIdQuery'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfflinePack'
        default:
          $ref: '#/components/responses/Error'

  /journeys:
    get:
      operationId: getJourneys
      summary: Plan up to six journeys
      description: Error codes include `same_stop`, `date_outside_timetable`, `no_stop_nearby` and `overloaded`.
      parameters:
        - name: from
          in: query
          required: true
          description: A stop ID, a platform ID or `lat,lon`.
          schema:
            type: string
        - name: to
          in: query
          required: true
          description: A stop ID, a platform ID or `lat,lon`.
          schema:
            type: string
        - $ref: '#/components/parameters/TimeQuery'
        - name: arriveBy
          in: query
          description: '`time` is the latest arrival instead of the earliest departure.'
          schema:
            type: boolean
        - name: ticketCoveredOnly
          in: query
          schema:
            type: boolean
        - name: stepFreeOnly
          in: query
          schema:
            type: boolean
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JourneyList'
        default:
          $ref: '#/components/responses/Error'

  /journeys/detail:
    get:
      operationId: getJourneyDetail
      summary: Get a planned journey with current real-time data
      description: Adds `intermediateStops` and `nextConnectionArrival` to the legs. The error code is `journey_expired` when the timetable no longer has its trips.
      parameters:
        - name: id
          in: query
          required: true
          description: The journey's `id`.
          schema:
            type: string
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Journey'
        default:
          $ref: '#/components/responses/Error'

  /disruptions:
    get:
      operationId: getDisruptions
      summary: List an area's current and upcoming disruptions
      parameters:
        - $ref: '#/components/parameters/AreaIdQuery'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DisruptionList'
        default:
          $ref: '#/components/responses/Error'

  /lifts:
    get:
      operationId: getLifts
      summary: Get a stop's lifts and step-free boarding
      parameters:
        - name: stationId
          in: query
          required: true
          description: A stop ID or a platform ID.
          schema:
            type: string
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StopAccess'
        default:
          $ref: '#/components/responses/Error'

  /network:
    get:
      operationId: getNetwork
      summary: Get an area's lines and all rail lines, with simplified shapes
      parameters:
        - $ref: '#/components/parameters/AreaIdQuery'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Network'
        '304':
          description: The `If-None-Match` header equals the current `ETag`.
        default:
          $ref: '#/components/responses/Error'

  /vehicles:
    get:
      operationId: getVehicles
      summary: List the running trips in a viewport
      description: Each track covers at least the next three minutes. The WebSocket at `/live` takes a `LiveSubscription` and pushes the same data as `LiveMessage`.
      parameters:
        - $ref: '#/components/parameters/AreaIdQuery'
        - name: bounds
          in: query
          required: true
          description: '`west,south,east,north`.'
          schema:
            type: string
        - name: modes
          in: query
          description: Defaults to all modes.
          explode: false
          schema:
            type: array
            items:
              $ref: '#/components/schemas/Mode'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TrackSet'
        default:
          $ref: '#/components/responses/Error'

  /line-trips:
    get:
      operationId: getLineTrips
      summary: List a line's scheduled trips in a time window
      parameters:
        - name: lineId
          in: query
          required: true
          schema:
            type: string
        - $ref: '#/components/parameters/TimeQuery'
        - name: hours
          in: query
          required: true
          schema:
            type: integer
            minimum: 1
            maximum: 6
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TrackSet'
        default:
          $ref: '#/components/responses/Error'

  /auth/sign-up:
    post:
      operationId: signUp
      summary: Send a link that creates an account with a password
      description: The response is the same whether or not the address has an account. An existing account keeps its password.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
      responses:
        '204':
          description: Done.
        default:
          $ref: '#/components/responses/Error'

  /auth/sign-in:
    post:
      operationId: signIn
      summary: Start a session with a password
      description: Error codes include `invalid_credentials` and `too_many_attempts`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'

  /auth/magic-link:
    post:
      operationId: sendMagicLink
      summary: Send a link that signs in without a password
      description: The response is the same whether or not the address has an account.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MagicLinkRequest'
      responses:
        '204':
          description: Done.
        default:
          $ref: '#/components/responses/Error'

  /auth/link:
    get:
      operationId: getLinkPage
      summary: Get the page that hands a link to the app
      description: Does not consume the token.
      parameters:
        - name: token
          in: query
          required: true
          schema:
            type: string
        - name: language
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Language'
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema:
                type: string
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: redeemLink
      summary: Start a session with a link
      description: Creates the account if the address has none. Error codes include `link_expired` and `link_wrong_device`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LinkRedemption'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'

  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Exchange a refresh token for new tokens
      description: Error codes include `session_ended`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'

  /auth/sign-out:
    post:
      operationId: signOut
      summary: End a session
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
      responses:
        '204':
          description: Done.
        default:
          $ref: '#/components/responses/Error'

  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account with all its data and sessions
      security:
        - bearerAuth: []
      responses:
        '204':
          description: Done.
        default:
          $ref: '#/components/responses/Error'

  /account/password:
    put:
      operationId: setPassword
      summary: Set a new password and end the other sessions
      description: Error codes include `current_password_required` and `invalid_credentials`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChange'
      security:
        - bearerAuth: []
      responses:
        '204':
          description: Done.
        default:
          $ref: '#/components/responses/Error'

  /sync:
    get:
      operationId: getSync
      summary: List the records that changed after a cursor
      description: Error codes include `invalid_cursor`.
      parameters:
        - name: since
          in: query
          description: A `cursor` from an earlier response. Defaults to all records.
          schema:
            type: string
      security:
        - bearerAuth: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncChanges'
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: putSync
      summary: Merge records, and list them with all others that changed after a cursor
      description: The later timestamp wins, and a tie keeps the stored record. Error codes include `too_many_favourites`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRequest'
      security:
        - bearerAuth: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncChanges'
        default:
          $ref: '#/components/responses/Error'

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT

  parameters:
    ServiceDateQuery:
      name: serviceDate
      in: query
      required: true
      schema:
        $ref: '#/components/schemas/ServiceDate'

    AreaIdQuery:
      name: areaId
      in: query
      required: true
      schema:
        $ref: '#/components/schemas/AreaId'

    StopIdQuery:
      name: stopId
      in: query
      required: true
      description: A stop ID, or the feed's ID of any of its platforms.
      schema:
        type: string

    TripIdQuery:
      name: tripId
      in: query
      required: true
      schema:
        type: string

    TimeQuery:
      name: time
      in: query
      description: Defaults to now.
      schema:
        type: string
        format: date-time
        x-go-type: string
  responses:
    Error:
      description: A 4xx or 5xx error.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: 'Stable, in snake case: `invalid_parameter`, `stop_not_found`, `rate_limited`.'
        message:
          type: string
          description: Names the parameter and its value.

    Health:
      type: object
      required: [status, time]
      properties:
        status:
          type: string
        time:
          type: string
          format: date-time
          description: The server's clock.

    AreaId:
      type: string
      enum: [dresden, leipzig, chemnitz, upper-lusatia, vogtland]

    Mode:
      type: string
      enum:
        [
          tram,
          bus,
          regional_rail,
          long_distance_rail,
          suburban_rail,
          ferry,
          coach,
          cableway,
        ]

    StepFree:
      type: string
      enum: ['yes', 'no', unknown]

    BoardType:
      type: string
      enum: [departures, arrivals]

    ServiceDate:
      type: string
      pattern: ^\d{4}-\d{2}-\d{2}$
      description: The day of the timetable that a trip belongs to.

    Bounds:
      type: object
      required: [west, south, east, north]
      properties:
        west:
          type: number
          format: double
        south:
          type: number
          format: double
        east:
          type: number
          format: double
        north:
          type: number
          format: double

    Stop:
      type: object
      description: A station with all its platforms.
      required:
        [
          id,
          name,
          town,
          lat,
          lon,
          areaIds,
          isRailStation,
          stepFree,
          modes,
          importance,
        ]
      properties:
        id:
          type: string
        name:
          type: string
          description: The name without the town.
        town:
          type: string
          description: Empty when unknown.
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        areaIds:
          type: array
          items:
            $ref: '#/components/schemas/AreaId'
        isRailStation:
          type: boolean
        stepFree:
          $ref: '#/components/schemas/StepFree'
        modes:
          type: array
          items:
            $ref: '#/components/schemas/Mode'
        importance:
          type: integer
          description: Grows with the service at the stop; ranks search results and map labels.

    StopIndex:
      type: object
      required: [version, stops]
      properties:
        version:
          type: string
        stops:
          type: array
          items:
            $ref: '#/components/schemas/Stop'

    Line:
      type: object
      required: [id, shortName, mode, color]
      properties:
        id:
          type: string
          description: The same in every feed release. Contains no comma.
        shortName:
          type: string
        mode:
          $ref: '#/components/schemas/Mode'
        color:
          type: string
          description: '`#RRGGBB`.'

    Departure:
      type: object
      required:
        [
          tripId,
          serviceDate,
          stopSequence,
          stopId,
          lineId,
          headsign,
          direction,
          plannedTime,
          delaySec,
          cancelled,
          platform,
          plannedPlatform,
          stepFree,
        ]
      properties:
        tripId:
          type: string
        serviceDate:
          $ref: '#/components/schemas/ServiceDate'
        stopSequence:
          type: integer
        stopId:
          type: string
        lineId:
          type: string
        tripName:
          type: string
          description: 'Replaces the line name on long-distance trains: `ICE 1558`.'
        headsign:
          type: string
          description: Omits the stop's own town.
        origin:
          type: string
          description: The trip's first stop; only on arrivals.
        direction:
          type: string
        plannedTime:
          type: string
          format: date-time
        delaySec:
          type: integer
          description: Seconds behind the timetable; null without real-time data.
          nullable: true
        cancelled:
          type: boolean
        platform:
          type: string
          description: The current platform.
          nullable: true
        plannedPlatform:
          type: string
          description: The platform in the timetable.
          nullable: true
        stepFree:
          $ref: '#/components/schemas/StepFree'

    Board:
      type: object
      required: [stop, departures, lines, lifts]
      properties:
        stop:
          $ref: '#/components/schemas/Stop'
        departures:
          type: array
          items:
            $ref: '#/components/schemas/Departure'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/Line'
          description: Every line of the stop.
        lifts:
          type: array
          items:
            $ref: '#/components/schemas/LiftStatus'

    BoardQuery:
      type: object
      required: [stopId]
      properties:
        stopId:
          type: string
        lineIds:
          type: array
          items:
            type: string

    BoardBatchRequest:
      type: object
      required: [stops]
      properties:
        stops:
          type: array
          items:
            $ref: '#/components/schemas/BoardQuery'
          maxItems: 50
        limit:
          type: integer
          minimum: 1
          maximum: 20
          default: 3

    BoardBatch:
      type: object
      required: [boards, unknownStopIds]
      properties:
        boards:
          type: array
          items:
            $ref: '#/components/schemas/Board'
          description: One for each known stop, in the order of the request.
        unknownStopIds:
          type: array
          items:
            type: string

    TripStop:
      type: object
      required:
        [
          stopId,
          name,
          town,
          lat,
          lon,
          stopSequence,
          plannedArrival,
          plannedDeparture,
          arrivalDelaySec,
          departureDelaySec,
          skipped,
          platform,
          plannedPlatform,
          stepFree,
        ]
      properties:
        stopId:
          type: string
        name:
          type: string
          description: The name without the town.
        town:
          type: string
          description: Empty when unknown.
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        stopSequence:
          type: integer
        plannedArrival:
          type: string
          format: date-time
        plannedDeparture:
          type: string
          format: date-time
        arrivalDelaySec:
          type: integer
          description: Seconds behind the timetable; null without real-time data.
          nullable: true
        departureDelaySec:
          type: integer
          description: Seconds behind the timetable; null without real-time data.
          nullable: true
        skipped:
          type: boolean
        platform:
          type: string
          description: The current platform.
          nullable: true
        plannedPlatform:
          type: string
          description: The platform in the timetable.
          nullable: true
        stepFree:
          $ref: '#/components/schemas/StepFree'

    Trip:
      type: object
      required: [tripId, serviceDate, line, headsign, cancelled, stops]
      properties:
        tripId:
          type: string
        serviceDate:
          $ref: '#/components/schemas/ServiceDate'
        line:
          $ref: '#/components/schemas/Line'
        tripName:
          type: string
        headsign:
          type: string
        cancelled:
          type: boolean
        stops:
          type: array
          items:
            $ref: '#/components/schemas/TripStop'

    OfflinePack:
      type: object
      required: [stop, validFrom, validTo, lines, departures]
      properties:
        stop:
          $ref: '#/components/schemas/Stop'
        validFrom:
          $ref: '#/components/schemas/ServiceDate'
        validTo:
          $ref: '#/components/schemas/ServiceDate'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/Line'
        departures:
          type: array
          items:
            $ref: '#/components/schemas/Departure'
          description: Without real-time data.

    LegType:
      type: string
      enum: [ride, walk]

    LegEndpoint:
      type: object
      description: A stop, or a position with a null `stopId` and an empty `name`.
      required:
        [
          stopId,
          name,
          town,
          lat,
          lon,
          platform,
          plannedPlatform,
          stepFree,
          isRailStation,
        ]
      properties:
        stopId:
          type: string
          nullable: true
        name:
          type: string
          description: The name without the town.
        town:
          type: string
          description: Empty when unknown.
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        platform:
          type: string
          description: The current platform.
          nullable: true
        plannedPlatform:
          type: string
          description: The platform in the timetable.
          nullable: true
        stepFree:
          $ref: '#/components/schemas/StepFree'
        isRailStation:
          type: boolean

    Ride:
      type: object
      required:
        [
          tripId,
          serviceDate,
          line,
          headsign,
          fromStopSequence,
          toStopSequence,
          stopCount,
          cancelled,
          staySeated,
        ]
      properties:
        tripId:
          type: string
        serviceDate:
          $ref: '#/components/schemas/ServiceDate'
        line:
          $ref: '#/components/schemas/Line'
        tripName:
          type: string
        headsign:
          type: string
        fromStopSequence:
          type: integer
        toStopSequence:
          type: integer
        stopCount:
          type: integer
          description: Stops after boarding, the last one included.
        cancelled:
          type: boolean
          description: The trip is cancelled, or skips the stop of boarding or alighting.
        staySeated:
          type: boolean
          description: The vehicle of the previous ride continues as this one.
        intermediateStops:
          type: array
          items:
            $ref: '#/components/schemas/TripStop'

    Leg:
      type: object
      required:
        [
          type,
          lineId,
          fromStopId,
          toStopId,
          from,
          to,
          depart,
          arrive,
          delaySec,
          arrivalDelaySec,
          distanceM,
          minTransferSec,
          tight,
          broken,
        ]
      properties:
        type:
          $ref: '#/components/schemas/LegType'
        lineId:
          type: string
          nullable: true
        fromStopId:
          type: string
          description: '`lat,lon` for a position.'
        toStopId:
          type: string
          description: '`lat,lon` for a position.'
        from:
          $ref: '#/components/schemas/LegEndpoint'
        to:
          $ref: '#/components/schemas/LegEndpoint'
        depart:
          type: string
          format: date-time
          description: Planned.
        arrive:
          type: string
          format: date-time
          description: Planned.
        delaySec:
          type: integer
          description: Seconds behind the timetable; null without real-time data.
          nullable: true
        arrivalDelaySec:
          type: integer
          description: Seconds behind the timetable; null without real-time data.
          nullable: true
        distanceM:
          type: integer
        minTransferSec:
          type: integer
          description: Time needed to change onto this ride; 0 on the first ride and on walks.
        transferGapSec:
          type: integer
          description: Expected time between the previous ride and this one.
        tight:
          type: boolean
          description: The transfer onto this ride is tight.
        broken:
          type: boolean
          description: The transfer onto this ride can no longer be made.
        nextConnectionArrival:
          type: string
          format: date-time
          description: Arrival at the destination for a rider who misses this ride.
        ride:
          $ref: '#/components/schemas/Ride'

    Journey:
      type: object
      required: [id, legs, departTime, arriveTime, transfers, ticketCovered]
      properties:
        id:
          type: string
          description: Opaque; valid while the timetable has its trips.
        legs:
          type: array
          items:
            $ref: '#/components/schemas/Leg'
        departTime:
          type: string
          format: date-time
          description: Expected, with delays.
        arriveTime:
          type: string
          format: date-time
          description: Expected, with delays.
        transfers:
          type: integer
        ticketCovered:
          type: boolean
          description: Null for a journey without a ride.
          nullable: true

    JourneyList:
      type: object
      required: [journeys]
      properties:
        journeys:
          type: array
          items:
            $ref: '#/components/schemas/Journey'

    Severity:
      type: string
      enum: [info, warning, severe]

    Period:
      type: object
      required: [validFrom, validTo]
      properties:
        validFrom:
          type: string
          format: date-time
        validTo:
          type: string
          format: date-time
          nullable: true

    Disruption:
      type: object
      required:
        [
          id,
          areaId,
          title,
          body,
          lineIds,
          lines,
          stopIds,
          validFrom,
          validTo,
          periods,
          severity,
        ]
      properties:
        id:
          type: string
        areaId:
          $ref: '#/components/schemas/AreaId'
        title:
          type: string
          description: Plain text.
        body:
          type: string
          description: Plain text.
        lineIds:
          type: array
          items:
            type: string
        lines:
          type: array
          items:
            $ref: '#/components/schemas/Line'
        stopIds:
          type: array
          items:
            type: string
          description: The stops that the source names.
        validFrom:
          type: string
          format: date-time
          description: Start of the current or next period.
        validTo:
          type: string
          format: date-time
          nullable: true
        periods:
          type: array
          items:
            $ref: '#/components/schemas/Period'
          description: The current and all later periods.
        severity:
          $ref: '#/components/schemas/Severity'

    DisruptionList:
      type: object
      required: [disruptions]
      properties:
        disruptions:
          type: array
          items:
            $ref: '#/components/schemas/Disruption'

    LiftState:
      type: string
      enum: [active, inactive, unknown]

    LiftStatus:
      type: object
      required: [stationId, liftId, description, state, checkedAt]
      properties:
        stationId:
          type: string
        liftId:
          type: string
        description:
          type: string
        state:
          $ref: '#/components/schemas/LiftState'
        checkedAt:
          type: string
          format: date-time

    PlatformAccess:
      type: object
      required: [platform, stepFree]
      properties:
        platform:
          type: string
          nullable: true
        stepFree:
          $ref: '#/components/schemas/StepFree'

    StopAccess:
      type: object
      required: [lifts, stepFree, platforms, platformsCheckedAt]
      properties:
        lifts:
          type: array
          items:
            $ref: '#/components/schemas/LiftStatus'
        stepFree:
          $ref: '#/components/schemas/StepFree'
        platforms:
          type: array
          items:
            $ref: '#/components/schemas/PlatformAccess'
        platformsCheckedAt:
          type: string
          format: date-time
          nullable: true

    FeedState:
      type: string
      enum: [disabled, loading, ok, stale, failed]

    FeedStatus:
      type: object
      required:
        [
          name,
          state,
          lastAttemptAt,
          lastSuccessAt,
          ageSec,
          matchRate,
          error,
          warnings,
        ]
      properties:
        name:
          type: string
        state:
          $ref: '#/components/schemas/FeedState'
        lastAttemptAt:
          type: string
          format: date-time
          nullable: true
        lastSuccessAt:
          type: string
          format: date-time
          nullable: true
        ageSec:
          type: integer
          description: Age of the active data.
          nullable: true
        matchRate:
          type: number
          format: double
          description: Share of the records that match the timetable, from 0 to 1.
          nullable: true
        error:
          type: string
          nullable: true
        warnings:
          type: array
          items:
            type: string

    FeedStatusList:
      type: object
      required: [sources]
      properties:
        sources:
          type: array
          items:
            $ref: '#/components/schemas/FeedStatus'

    NetworkLine:
      type: object
      required: [id, shortName, mode, color, description, shapeIds]
      properties:
        id:
          type: string
        shortName:
          type: string
        mode:
          $ref: '#/components/schemas/Mode'
        color:
          type: string
        description:
          type: string
          description: The two ends of the main route.
        shapeIds:
          type: array
          items:
            type: string

    Shape:
      type: object
      required: [id, polyline]
      properties:
        id:
          type: string
        polyline:
          type: string
          description: Encoded polyline, five decimal places.

    Network:
      type: object
      required: [version, lines, shapes]
      properties:
        version:
          type: string
        lines:
          type: array
          items:
            $ref: '#/components/schemas/NetworkLine'
        shapes:
          type: array
          items:
            $ref: '#/components/schemas/Shape'

    Path:
      type: object
      required: [polyline, stopPointIndexes]
      properties:
        polyline:
          type: string
          description: Encoded polyline, five decimal places.
        stopPointIndexes:
          type: array
          items:
            type: integer
          description: For each stop in order, the index of its point in `polyline`.

    TrackCall:
      type: object
      required:
        [plannedArrival, plannedDeparture, arrivalDelaySec, departureDelaySec]
      properties:
        plannedArrival:
          type: integer
          format: int64
          description: Unix seconds.
        plannedDeparture:
          type: integer
          format: int64
          description: Unix seconds.
        arrivalDelaySec:
          type: integer
          description: Seconds behind the timetable; null without real-time data.
          nullable: true
        departureDelaySec:
          type: integer
          description: Seconds behind the timetable; null without real-time data.
          nullable: true

    Track:
      type: object
      description: Consecutive stops of one trip. The vehicle is hidden before the first call and after the last.
      required: [tripId, serviceDate, lineId, headsign, pathIndex, calls]
      properties:
        tripId:
          type: string
        serviceDate:
          $ref: '#/components/schemas/ServiceDate'
        lineId:
          type: string
        headsign:
          type: string
        pathIndex:
          type: integer
          description: Index into `paths`.
        calls:
          type: array
          items:
            $ref: '#/components/schemas/TrackCall'
          description: One for each of the path's `stopPointIndexes`.

    TrackSet:
      type: object
      required: [computedAt, lines, paths, tracks, truncated]
      properties:
        computedAt:
          type: string
          format: date-time
        lines:
          type: array
          items:
            $ref: '#/components/schemas/Line'
        paths:
          type: array
          items:
            $ref: '#/components/schemas/Path'
        tracks:
          type: array
          items:
            $ref: '#/components/schemas/Track'
          description: Without cancelled trips.
        truncated:
          type: boolean
          description: The viewport has more than 2,000 trips; those furthest from its centre are missing.

    VehicleFilter:
      type: object
      required: [bounds]
      properties:
        bounds:
          $ref: '#/components/schemas/Bounds'
        modes:
          type: array
          items:
            $ref: '#/components/schemas/Mode'
          description: Defaults to all modes.

    LiveSubscription:
      type: object
      description: Sent by the client on `/live`; replaces its previous subscription and is answered at once.
      required: [areaId]
      properties:
        areaId:
          $ref: '#/components/schemas/AreaId'
        vehicles:
          $ref: '#/components/schemas/VehicleFilter'
        disruptions:
          type: boolean

    LiveMessage:
      type: object
      description: 'Sent by the server on `/live`, with one property set: vehicles every 30 seconds, disruptions when they change.'
      required: []
      properties:
        vehicles:
          $ref: '#/components/schemas/TrackSet'
        disruptions:
          $ref: '#/components/schemas/DisruptionList'
        error:
          $ref: '#/components/schemas/Error'

    Language:
      type: string
      enum: [en, de, es]

    Theme:
      type: string
      enum: [system, light, dark]

    Credentials:
      type: object
      required: [email, password]
      properties:
        email:
          type: string
        password:
          type: string

    SignUpRequest:
      type: object
      required: [email, password, language, codeChallenge]
      properties:
        email:
          type: string
        password:
          type: string
          description: At least 8 characters, at most 72 bytes of UTF-8.
        language:
          $ref: '#/components/schemas/Language'
        codeChallenge:
          type: string
          description: The SHA-256 digest of `codeVerifier`, in lower-case hexadecimal.

    MagicLinkRequest:
      type: object
      required: [email, language, codeChallenge]
      properties:
        email:
          type: string
        language:
          $ref: '#/components/schemas/Language'
        codeChallenge:
          type: string
          description: The SHA-256 digest of `codeVerifier`, in lower-case hexadecimal.
        resetPassword:
          type: boolean
          description: Words the mail for a forgotten password.

    LinkRedemption:
      type: object
      required: [token, codeVerifier]
      properties:
        token:
          type: string
        codeVerifier:
          type: string
          description: A random secret of the device that asked for the link.

    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken:
          type: string

    PasswordChange:
      type: object
      required: [newPassword]
      properties:
        newPassword:
          type: string
          description: At least 8 characters, at most 72 bytes of UTF-8.
        currentPassword:
          type: string
          description: Required unless the session started in the last 15 minutes.

    Session:
      type: object
      required: [accountId, email, accessToken, refreshToken]
      properties:
        accountId:
          type: string
        email:
          type: string
        accessToken:
          type: string
          description: A JWT, valid for 15 minutes.
        refreshToken:
          type: string
          description: Replaced by each refresh.

    Favourite:
      type: object
      description: One for each account and stop.
      required:
        [
          id,
          stopId,
          name,
          town,
          lat,
          lon,
          lineFilter,
          sortIndex,
          createdAt,
          deleted,
          updatedAt,
          sortedAt,
        ]
      properties:
        id:
          type: string
          description: A UUID.
        stopId:
          type: string
        name:
          type: string
        town:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        lineFilter:
          type: array
          items:
            type: string
        sortIndex:
          type: integer
          format: int32
        createdAt:
          type: string
          format: date-time
        deleted:
          type: boolean
        updatedAt:
          type: string
          format: date-time
          description: Versions every property but `sortIndex`.
        sortedAt:
          type: string
          format: date-time
          description: Versions `sortIndex`.

    Settings:
      type: object
      required:
        [
          language,
          areaId,
          theme,
          ticketOwned,
          mapStyle,
          mapColors,
          vehicleStyle,
          appIcon,
          updatedAt,
        ]
      properties:
        language:
          $ref: '#/components/schemas/Language'
        areaId:
          $ref: '#/components/schemas/AreaId'
        theme:
          $ref: '#/components/schemas/Theme'
        ticketOwned:
          type: boolean
        mapStyle:
          type: string
        mapColors:
          type: string
        vehicleStyle:
          type: string
        appIcon:
          type: string
        updatedAt:
          type: string
          format: date-time

    SyncRequest:
      type: object
      required: [favourites]
      properties:
        since:
          type: string
          description: As in `GET /sync`.
        favourites:
          type: array
          items:
            $ref: '#/components/schemas/Favourite'
          maxItems: 100
        settings:
          $ref: '#/components/schemas/Settings'

    SyncChanges:
      type: object
      required: [cursor, serverTime, favourites]
      properties:
        cursor:
          type: string
          description: Opaque.
        serverTime:
          type: string
          format: date-time
          description: Devices correct their timestamps by it.
        favourites:
          type: array
          items:
            $ref: '#/components/schemas/Favourite'
          description: Deleted ones included.
        settings:
          $ref: '#/components/schemas/Settings'
