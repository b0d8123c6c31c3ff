paths:
  /posts:
    get:
      operationId: listPosts
      summary: >-
        Lists the published posts, newest first. A linked event is included only while it is
        published.
      x-roles: [public]
      security: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of posts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
        default: { $ref: '#/components/responses/Refusal' }
  /posts/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getPost
      summary: Returns a published post. A scheduled one is `NOT_FOUND`.
      x-roles: [public]
      security: []
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/posts:
    get:
      operationId: listAdminPosts
      summary: Lists all posts, newest first, with scheduled posts and linked events in any status.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of posts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      operationId: createPost
      summary: Creates a post. Refuses with `IMAGE_NOT_FOUND`.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostInput' }
      responses:
        '201':
          description: The new post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/posts/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getAdminPost
      summary: Returns a post, even a scheduled one, with its linked event in any status.
      x-roles: [admin]
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      operationId: updatePost
      summary: Edits a post. Refuses with `EDIT_CONFLICT` and `IMAGE_NOT_FOUND`.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Version'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostInput' }
      responses:
        '200':
          description: The updated post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deletePost
      summary: Deletes a post.
      x-roles: [admin]
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Refusal' }
  /djs:
    get:
      operationId: listDjs
      summary: Lists the DJs by name.
      x-roles: [public]
      security: []
      responses:
        '200':
          description: The DJs.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Dj' } }
        default: { $ref: '#/components/responses/Refusal' }
  /djs/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getDj
      summary: Returns a DJ with the sets at published events that have not ended, in date order.
      x-roles: [public]
      security: []
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DjProfile' }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/djs:
    post:
      operationId: createDj
      summary: Creates a DJ. Refuses with `IMAGE_NOT_FOUND`.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DjInput' }
      responses:
        '201':
          description: The new DJ.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dj' }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/djs/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: updateDj
      summary: Edits a DJ. Refuses with `EDIT_CONFLICT` and `IMAGE_NOT_FOUND`.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Version'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DjInput' }
      responses:
        '200':
          description: The updated DJ.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dj' }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deleteDj
      summary: >-
        Deletes a DJ with the sets at past and cancelled events. Refuses with
        `DJ_HAS_UPCOMING_SETS`.
      x-roles: [admin]
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Refusal' }
  /faq:
    get:
      operationId: listFaqEntries
      summary: Lists the whole FAQ in display order. The app groups and searches it.
      x-roles: [public]
      security: []
      responses:
        '200':
          description: The entries.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/FaqEntry' } }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/faq:
    post:
      operationId: createFaqEntry
      summary: Adds an entry at the end of the FAQ.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FaqEntryInput' }
      responses:
        '201':
          description: The new entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FaqEntry' }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/faq/reorder:
    post:
      operationId: reorderFaqEntries
      summary: >-
        Sets the display order. Refuses with `EDIT_CONFLICT` unless `entryIds` names every entry
        once.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FaqOrderInput' }
      responses:
        '200':
          description: The entries in their new order.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/FaqEntry' } }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/faq/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: updateFaqEntry
      summary: Edits an entry. Refuses with `EDIT_CONFLICT`.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Version'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FaqEntryInput' }
      responses:
        '200':
          description: The updated entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FaqEntry' }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deleteFaqEntry
      summary: Deletes an entry.
      x-roles: [admin]
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Refusal' }
components:
  schemas:
    ErrorCode:
      enum:
        - DJ_HAS_UPCOMING_SETS
    Post:
      type: object
      required: [id, version, title, body, publishedAt]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        title: { type: string }
        body: { type: string }
        image: { $ref: '#/components/schemas/Image' }
        event: { $ref: '#/components/schemas/EventSummary' }
        publishedAt: { type: string, format: date-time }
    PostPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Post' } }
        nextCursor: { type: string }
    PostInput:
      type: object
      description: Without `publishedAt`, a new post appears now and an edited one keeps its time.
      required: [title, body]
      properties:
        title: { type: string, pattern: '\S', maxLength: 120 }
        body: { type: string, pattern: '\S', maxLength: 4000 }
        imageId: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        publishedAt: { type: string, format: date-time }
    Dj:
      type: object
      required: [id, version, name, bio, genres]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        name: { type: string }
        photo: { $ref: '#/components/schemas/Image' }
        bio: { type: string }
        genres: { type: array, items: { type: string } }
    DjSet:
      type: object
      required: [slotId, event, floor, startsAt, endsAt]
      properties:
        slotId: { type: string, format: uuid }
        event: { $ref: '#/components/schemas/EventSummary' }
        floor: { type: string }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
    DjProfile:
      type: object
      required: [dj, upcomingSets]
      properties:
        dj: { $ref: '#/components/schemas/Dj' }
        upcomingSets: { type: array, items: { $ref: '#/components/schemas/DjSet' } }
    DjInput:
      type: object
      required: [name, bio, genres]
      properties:
        name: { type: string, pattern: '\S', maxLength: 80 }
        photoId: { type: string, format: uuid }
        bio: { type: string, maxLength: 4000 }
        genres: { type: array, maxItems: 8, items: { type: string, pattern: '\S', maxLength: 30 } }
    FaqEntry:
      type: object
      required: [id, version, category, question, answer]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        category: { type: string }
        question: { type: string }
        answer: { type: string }
    FaqEntryInput:
      type: object
      required: [category, question, answer]
      properties:
        category: { type: string, pattern: '\S', maxLength: 60 }
        question: { type: string, pattern: '\S', maxLength: 200 }
        answer: { type: string, pattern: '\S', maxLength: 4000 }
    FaqOrderInput:
      type: object
      required: [entryIds]
      properties:
        entryIds: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
