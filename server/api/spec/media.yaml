paths:
  /admin/media:
    post:
      operationId: uploadImage
      summary: >-
        Stores a JPEG, PNG or WebP image for a flyer, photo or post. An image that nothing uses is
        deleted after a day. Refuses with `BODY_TOO_LARGE` (over 15 MB), `IMAGE_TOO_LARGE` (over 50
        megapixels or 30,000 pixels a side), `IMAGE_UNSUPPORTED` (another format) and `IMAGE_CORRUPT`.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary, maxLength: 15728640 }
      responses:
        '201':
          description: The stored image.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Image' }
        default: { $ref: '#/components/responses/Refusal' }
components:
  schemas:
    ErrorCode:
      enum:
        - IMAGE_TOO_LARGE
        - IMAGE_UNSUPPORTED
        - IMAGE_CORRUPT
        - IMAGE_NOT_FOUND
