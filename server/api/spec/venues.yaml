paths:
  /venues:
    get:
      operationId: listVenues
      summary: Lists the venues, oldest first.
      x-roles: [public]
      security: []
      responses:
        '200':
          description: The venues.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Venue' } }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/venues:
    post:
      operationId: createVenue
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VenueInput' }
      responses:
        '201':
          description: The new venue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Venue' }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/venues/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: updateVenue
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Version'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VenueInput' }
      responses:
        '200':
          description: The updated venue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Venue' }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deleteVenue
      summary: Deletes a venue that has no events, VIP areas or wallet transactions.
      x-roles: [admin]
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Refusal' }
components:
  schemas:
    ErrorCode:
      enum:
        - VENUE_IN_USE
    VenueInput:
      type: object
      required: [name, address, hours, timeZone, houseRules, phone, email]
      properties:
        name: { type: string, pattern: '\S', maxLength: 80 }
        address: { type: string, pattern: '\S', maxLength: 200 }
        hours: { type: string, maxLength: 500 }
        timeZone: { type: string, maxLength: 64, description: An IANA zone such as Europe/Berlin. }
        houseRules: { type: string, maxLength: 4000 }
        phone: { type: string, pattern: '^[0-9+()/. -]*$', maxLength: 40 }
        email: { type: string, maxLength: 254 }
    Venue:
      type: object
      required: [id, version, name, address, hours, timeZone, houseRules, phone, email]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        name: { type: string }
        address: { type: string }
        hours: { type: string }
        timeZone: { type: string }
        houseRules: { type: string }
        phone: { type: string }
        email: { type: string }
