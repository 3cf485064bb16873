openapi: 3.0.3
info:
  title: Hirfa API
  version: 1.0.0
  description: Amounts are integers in the minor units of their ISO 4217 currency. The string format
    `currency` is an ISO 4217 code, and `country` an ISO 3166-1 alpha-2 code.
security:
  - bearerAuth: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Answers while the database does.
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
    head:
      operationId: headHealth
      summary: Answers while the database does.
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /auth/google:
    post:
      operationId: signIn
      summary: Exchanges a Google ID token for a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /ops:
    post:
      operationId: executeOp
      summary: Executes one write, at most once per clientId.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OpRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OpResult' }
        default: { $ref: '#/components/responses/Failure' }

  /sync:
    get:
      operationId: getSyncPage
      summary: Lists the caller's records that changed since a cursor.
      parameters:
        - name: since
          in: query
          schema: { type: string, maxLength: 16384 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncPage' }
        default: { $ref: '#/components/responses/Failure' }

  /me:
    delete:
      operationId: deleteAccount
      summary: Deletes the caller's account.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /donations/checkout:
    post:
      operationId: createCheckout
      summary: Creates a pending card donation and its Stripe Checkout session.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CheckoutRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkout' }
        default: { $ref: '#/components/responses/Failure' }

  /webhooks/stripe:
    post:
      operationId: receiveStripeEvent
      summary: Applies a signed Stripe event.
      security: []
      parameters:
        - name: Stripe-Signature
          in: header
          schema: { type: string }
      requestBody:
        required: true
        content:
          '*/*': {}
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /checkout/success:
    get:
      operationId: getCheckoutSuccessPage
      summary: Where Stripe sends a donor after payment.
      security: []
      responses:
        '200': { description: OK, content: { text/html: { schema: { type: string } } } }
        default: { $ref: '#/components/responses/Failure' }

  /checkout/cancel:
    get:
      operationId: getCheckoutCancelPage
      summary: Where Stripe sends a donor who goes back.
      security: []
      responses:
        '200': { description: OK, content: { text/html: { schema: { type: string } } } }
        default: { $ref: '#/components/responses/Failure' }

  /projects/{id}:
    get:
      operationId: getProjectPage
      summary: The public page of a verified project.
      security: []
      parameters:
        - $ref: '#/components/parameters/RecordID'
      responses:
        '200': { description: OK, content: { text/html: { schema: { type: string } } } }
        default: { $ref: '#/components/responses/Failure' }

  /images/{name}:
    get:
      operationId: getImage
      summary: An uploaded project image.
      security: []
      parameters:
        - name: name
          in: path
          required: true
          schema: { type: string, pattern: '^[0-9a-f]{64}\.(jpg|png|webp)$' }
      responses:
        '200':
          description: OK
          content:
            image/*: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Failure' }

  /privacy:
    get:
      operationId: getPrivacyPage
      summary: The privacy policy.
      security: []
      parameters:
        - $ref: '#/components/parameters/Language'
      responses:
        '200': { description: OK, content: { text/html: { schema: { type: string } } } }
        default: { $ref: '#/components/responses/Failure' }

  /account-deletion:
    get:
      operationId: getAccountDeletionPage
      summary: How to delete an account.
      security: []
      parameters:
        - $ref: '#/components/parameters/Language'
      responses:
        '200': { description: OK, content: { text/html: { schema: { type: string } } } }
        default: { $ref: '#/components/responses/Failure' }

  /admin/counts:
    get:
      operationId: getQueueCounts
      summary: The length of each review queue.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueueCounts' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/contractors:
    get:
      operationId: listContractors
      summary: Contractor registrations.
      parameters:
        - $ref: '#/components/parameters/QueueFilter'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminContractorPage' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/applications:
    get:
      operationId: listApplications
      summary: Eligibility applications.
      parameters:
        - $ref: '#/components/parameters/QueueFilter'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminApplicationPage' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/programs:
    get:
      operationId: listPrograms
      summary: Published programs, newest first.
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/ProgramStatus' }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProgramPage' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/programs/{id}:
    get:
      operationId: getProgram
      summary: One program.
      parameters:
        - $ref: '#/components/parameters/RecordID'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Program' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/programs/{id}/enrollments:
    get:
      operationId: listEnrollments
      summary: A program's roster.
      parameters:
        - $ref: '#/components/parameters/RecordID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EnrollmentPage' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/programs/{id}/disbursements:
    get:
      operationId: listDisbursements
      summary: Payments to a program's provider, newest first.
      parameters:
        - $ref: '#/components/parameters/RecordID'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DisbursementPage' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/programs/{id}/funding:
    get:
      operationId: getProgramFunding
      summary: What to check before a disbursement.
      parameters:
        - $ref: '#/components/parameters/RecordID'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProgramFunding' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/projects:
    get:
      operationId: listProjects
      summary: Projects, verified or not.
      parameters:
        - $ref: '#/components/parameters/QueueFilter'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProjectPage' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/images:
    post:
      operationId: uploadImage
      summary: Stores a JPEG, PNG or WebP project image.
      requestBody:
        required: true
        content:
          '*/*': {}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadedImage' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/donations:
    get:
      operationId: listDonations
      summary: Recorded and voided donations, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminDonationPage' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/volunteers:
    get:
      operationId: listVolunteers
      summary: Volunteer signups, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminVolunteerPage' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/support-messages:
    get:
      operationId: listSupportMessages
      summary: Support messages, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminSupportMessagePage' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/deposits:
    get:
      operationId: listDeposits
      summary: Deposits, searchable by payment reference, name or amount.
      parameters:
        - $ref: '#/components/parameters/QueueFilter'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminDepositPage' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/overview:
    get:
      operationId: getOverview
      summary: Totals for one currency and period.
      parameters:
        - name: currency
          in: query
          required: true
          schema: { type: string, format: currency }
        - $ref: '#/components/parameters/FromDate'
        - $ref: '#/components/parameters/ToDate'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Overview' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/exports/{dataset}:
    get:
      operationId: exportDataset
      summary: Streams one dataset as CSV.
      parameters:
        - name: dataset
          in: path
          required: true
          schema: { $ref: '#/components/schemas/ExportDataset' }
        - name: currency
          in: query
          schema: { type: string, format: currency }
        - $ref: '#/components/parameters/FromDate'
        - $ref: '#/components/parameters/ToDate'
      responses:
        '200': { description: OK, content: { text/csv: { schema: { type: string } } } }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT

  parameters:
    RecordID:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }

    Cursor:
      name: cursor
      in: query
      schema: { type: string, maxLength: 256 }

    Search:
      name: search
      in: query
      schema: { type: string, maxLength: 120 }

    QueueFilter:
      name: queue
      in: query
      schema: { $ref: '#/components/schemas/Queue' }
      description: Pending items, oldest first (the default), or decided items, latest first.

    # Without `explode: false`, the Go binder reads a date as an object and ignores the value.
    FromDate:
      name: from
      in: query
      explode: false
      schema: { type: string, format: date }
      description: First day of the period.

    ToDate:
      name: to
      in: query
      explode: false
      schema: { type: string, format: date }
      description: Last day of the period.

    Language:
      name: language
      in: query
      schema: { type: string, maxLength: 8 }

  responses:
    Failure:
      description:
        422 for a request that can never succeed as sent, 401 without a valid session, 403 on
        /admin without the reviewer role, 400 for malformed JSON, 413 for an oversized body, 429 or
        5xx for a request to retry.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }

  schemas:
    NullableID:
      type: string
      format: uuid
      nullable: true
      x-go-type-skip-optional-pointer: false

    NullableTime:
      type: string
      format: date-time
      nullable: true
      x-go-type-skip-optional-pointer: false

    NullableString:
      type: string
      nullable: true
      x-go-type-skip-optional-pointer: false

    ErrorCode:
      type: string
      enum:
        - invalid_input
        - malformed_request
        - request_too_large
        - unauthorized
        - forbidden
        - not_found
        - rate_limited
        - internal_error
        - service_unavailable
        - client_id_conflict
        - conflict_of_interest
        - last_role
        - amount_too_small
        - amount_too_large
        - date_in_future
        - currency_mismatch
        - insufficient_balance
        - deposit_in_use
        - deposit_reviewed
        - already_returned
        - program_not_open
        - goal_reached
        - exceeds_remaining_goal
        - invalid_phone
        - already_registered
        - already_decided
        - reason_required
        - contractor_not_approved
        - invalid_transition
        - invalid_date_range
        - milestone_required
        - seats_required
        - milestone_in_use
        - seats_below_occupied
        - goal_below_funded
        - currency_fixed
        - program_not_active
        - application_open
        - already_eligible
        - reapply_too_early
        - not_eligible
        - already_enrolled
        - no_seats_left
        - milestones_incomplete
        - project_not_live
        - invalid_paypal_url
        - invalid_image
        - currency_not_supported
        - amount_not_chargeable
        - payment_unavailable
        - checkout_closed
        - instruction_exists
        - funds_disbursed
        - exceeds_funded
        - already_reversed

    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: Technical English. Clients show their own translation of code.
        field: { type: string, description: The request property that caused the error. }

    Role:
      type: string
      enum: [member, donor, contractor, beneficiary, reviewer]

    User:
      type: object
      required:
        - id
        - googleSub
        - email
        - displayName
        - country
        - currency
        - roles
        - language
        - theme
        - paymentReference
        - createdAt
        - deletedAt
      properties:
        id: { type: string, format: uuid }
        googleSub: { type: string }
        email: { type: string }
        displayName: { type: string }
        country: { type: string, description: Empty until the profile form is saved. }
        currency: { type: string }
        roles:
          type: array
          items: { $ref: '#/components/schemas/Role' }
          x-oapi-codegen-extra-tags: { gorm: serializer:json }
        language: { type: string }
        theme: { type: string }
        paymentReference:
          type: string
          description: Permanent reference for bank transfers.
        createdAt: { type: string, format: date-time }
        deletedAt: { $ref: '#/components/schemas/NullableTime' }

    BankAccount:
      type: object
      required: [id, userId, holderName, bankName, country, last4, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        holderName: { type: string }
        bankName: { type: string }
        country: { type: string }
        last4: { type: string }
        createdAt: { type: string, format: date-time }

    DepositKind:
      type: string
      enum: [zakat, sadaqah]

    DepositStatus:
      type: string
      enum: [recorded, received, rejected]

    Deposit:
      type: object
      required:
        - id
        - clientId
        - userId
        - bankAccountId
        - kind
        - amountMinor
        - currency
        - date
        - note
        - status
        - reviewNote
        - reviewedAt
        - createdAt
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        bankAccountId: { $ref: '#/components/schemas/NullableID' }
        kind: { $ref: '#/components/schemas/DepositKind' }
        amountMinor: { type: integer, format: int64 }
        currency: { type: string }
        date: { type: string, format: date }
        note: { type: string }
        status: { $ref: '#/components/schemas/DepositStatus' }
        reviewNote: { type: string }
        reviewedAt: { $ref: '#/components/schemas/NullableTime' }
        createdAt: { type: string, format: date-time }

    AllocationStatus:
      type: string
      enum: [active, returned]

    Allocation:
      type: object
      required:
        - id
        - clientId
        - userId
        - programId
        - amountMinor
        - currency
        - status
        - createdAt
        - returnedAt
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        programId: { type: string, format: uuid }
        amountMinor: { type: integer, format: int64 }
        currency: { type: string }
        status: { $ref: '#/components/schemas/AllocationStatus' }
        createdAt: { type: string, format: date-time }
        returnedAt: { $ref: '#/components/schemas/NullableTime' }

    ContractorStatus:
      type: string
      enum: [pending, approved, rejected]

    Contractor:
      type: object
      required:
        - id
        - userId
        - orgName
        - trades
        - city
        - country
        - phoneE164
        - description
        - status
        - reviewNote
        - submittedAt
        - decidedAt
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        orgName: { type: string }
        trades:
          type: array
          items: { type: string }
          x-oapi-codegen-extra-tags: { gorm: serializer:json }
        city: { type: string }
        country: { type: string }
        phoneE164: { type: string }
        description: { type: string }
        status: { $ref: '#/components/schemas/ContractorStatus' }
        reviewNote: { type: string }
        submittedAt: { type: string, format: date-time }
        decidedAt: { $ref: '#/components/schemas/NullableTime' }

    Milestone:
      type: object
      required: [id, programId, order, title]
      properties:
        id: { type: string, format: uuid }
        programId: { type: string, format: uuid }
        order: { type: integer }
        title: { type: string }

    ProgramStatus:
      type: string
      enum: [draft, open, running, closed]

    Program:
      type: object
      required:
        - id
        - contractorId
        - contractorUserId
        - orgName
        - title
        - description
        - trade
        - location
        - skills
        - schedule
        - startDate
        - endDate
        - seats
        - milestones
        - fundingGoalMinor
        - fundedMinor
        - disbursedMinor
        - currency
        - status
        - isCancelled
        - occupiedSeatCount
        - enrollmentCount
        - graduateCount
        - independentCount
        - dropoutCount
        - completionPercent
        - createdAt
        - publishedAt
        - startedAt
        - firstDisbursedAt
        - closedAt
      properties:
        id: { type: string, format: uuid }
        contractorId: { type: string, format: uuid }
        contractorUserId: { type: string, format: uuid }
        orgName: { type: string }
        title: { type: string }
        description: { type: string }
        trade:
          type: string
          description: A key of the translated trade list, or free text.
        location: { type: string }
        skills:
          type: array
          items: { type: string }
          x-oapi-codegen-extra-tags: { gorm: serializer:json }
        schedule: { type: string }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        seats: { type: integer }
        milestones:
          type: array
          items: { $ref: '#/components/schemas/Milestone' }
          x-oapi-codegen-extra-tags: { gorm: serializer:json }
        fundingGoalMinor: { type: integer, format: int64 }
        fundedMinor:
          type: integer
          format: int64
          description: Sum of active allocations.
        disbursedMinor:
          type: integer
          format: int64
          description: Sum of disbursements that are not reversed.
        currency: { type: string }
        status: { $ref: '#/components/schemas/ProgramStatus' }
        isCancelled: { type: boolean }
        occupiedSeatCount: { type: integer }
        enrollmentCount: { type: integer }
        graduateCount: { type: integer }
        independentCount: { type: integer }
        dropoutCount: { type: integer }
        completionPercent: { type: integer }
        createdAt: { type: string, format: date-time }
        publishedAt: { $ref: '#/components/schemas/NullableTime' }
        startedAt: { $ref: '#/components/schemas/NullableTime' }
        firstDisbursedAt: { $ref: '#/components/schemas/NullableTime' }
        closedAt: { $ref: '#/components/schemas/NullableTime' }

    ApplicationStatus:
      type: string
      enum: [submitted, under_review, approved, rejected]

    CircumstanceTag:
      type: string
      enum:
        - unemployed
        - low_income
        - widowed
        - single_parent
        - disability
        - illness
        - debt
        - displaced

    RejectionReason:
      type: string
      enum: [income_above_limit, incomplete_information, unreachable, outside_service_area]

    Application:
      type: object
      description: An application for a Zakat eligibility review.
      required:
        - id
        - userId
        - householdSize
        - monthlyIncomeMinor
        - currency
        - dependants
        - circumstances
        - circumstanceTags
        - desiredTrade
        - phoneE164
        - status
        - reviewNote
        - createdAt
        - decidedAt
        - reapplyAt
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        householdSize: { type: integer }
        monthlyIncomeMinor: { type: integer, format: int64 }
        currency: { type: string }
        dependants: { type: integer }
        circumstances: { type: string }
        circumstanceTags:
          type: array
          items: { $ref: '#/components/schemas/CircumstanceTag' }
          x-oapi-codegen-extra-tags: { gorm: serializer:json }
        desiredTrade: { type: string }
        phoneE164: { type: string }
        status: { $ref: '#/components/schemas/ApplicationStatus' }
        rejectionReason: { $ref: '#/components/schemas/RejectionReason' }
        reviewNote: { type: string }
        createdAt: { type: string, format: date-time }
        decidedAt: { $ref: '#/components/schemas/NullableTime' }
        reapplyAt:
          type: string
          format: date-time
          nullable: true
          x-go-type-skip-optional-pointer: false
          description: When a rejected applicant may apply again.

    EnrollmentStatus:
      type: string
      enum: [requested, accepted, rejected, in_training, graduated, independent, withdrawn]

    Enrollment:
      type: object
      required:
        - id
        - programId
        - beneficiaryId
        - contractorUserId
        - traineeName
        - traineePhoneE164
        - status
        - completedMilestoneIds
        - createdAt
        - updatedAt
        - trainingStartedAt
        - graduatedAt
        - independentAt
      properties:
        id: { type: string, format: uuid }
        programId: { type: string, format: uuid }
        beneficiaryId: { type: string, format: uuid }
        contractorUserId: { type: string, format: uuid }
        traineeName: { type: string }
        traineePhoneE164: { type: string }
        status: { $ref: '#/components/schemas/EnrollmentStatus' }
        completedMilestoneIds:
          type: array
          items: { type: string, format: uuid }
          x-oapi-codegen-extra-tags: { gorm: serializer:json }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        trainingStartedAt: { $ref: '#/components/schemas/NullableTime' }
        graduatedAt: { $ref: '#/components/schemas/NullableTime' }
        independentAt: { $ref: '#/components/schemas/NullableTime' }

    ProjectStatus:
      type: string
      enum: [draft, live, closed]

    Project:
      type: object
      required:
        - id
        - title
        - description
        - imageUrl
        - goalMinor
        - raisedMinor
        - currency
        - paypalUrl
        - verified
        - status
        - reviewNote
        - createdAt
        - decidedAt
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        imageUrl: { type: string }
        goalMinor: { type: integer, format: int64 }
        raisedMinor:
          type: integer
          format: int64
          description: Sum of paid and recorded donations, less refunds.
        currency: { type: string }
        paypalUrl: { $ref: '#/components/schemas/NullableString' }
        verified: { type: boolean }
        status: { $ref: '#/components/schemas/ProjectStatus' }
        reviewNote: { type: string }
        createdAt: { type: string, format: date-time }
        decidedAt:
          type: string
          format: date-time
          nullable: true
          x-go-type-skip-optional-pointer: false
          description: Set on a draft only while it stands rejected.

    DonationMethod:
      type: string
      enum: [card, paypal, cash, bank, other]

    DonationStatus:
      type: string
      enum: [pending, paid, failed, recorded, voided]

    Donation:
      type: object
      required:
        - id
        - userId
        - projectId
        - amountMinor
        - refundedMinor
        - currency
        - method
        - status
        - checkoutSessionId
        - date
        - note
        - createdAt
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        projectId: { type: string, format: uuid }
        amountMinor: { type: integer, format: int64 }
        refundedMinor: { type: integer, format: int64 }
        currency: { type: string }
        method: { $ref: '#/components/schemas/DonationMethod' }
        status: { $ref: '#/components/schemas/DonationStatus' }
        checkoutSessionId: { $ref: '#/components/schemas/NullableString' }
        date: { type: string, format: date }
        note: { type: string }
        createdAt: { type: string, format: date-time }

    VolunteerKind:
      type: string
      enum: [volunteer, worker]

    VolunteerSignup:
      type: object
      required: [id, userId, kind, skills, availability, phoneE164, country, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/VolunteerKind' }
        skills:
          type: array
          items: { type: string }
          x-oapi-codegen-extra-tags: { gorm: serializer:json }
        availability: { type: string }
        phoneE164: { type: string }
        country: { type: string }
        createdAt: { type: string, format: date-time }

    SupportMessage:
      type: object
      required: [id, userId, subject, body, createdAt, mailedAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        subject: { type: string }
        body: { type: string }
        createdAt: { type: string, format: date-time }
        mailedAt: { $ref: '#/components/schemas/NullableTime' }

    PaymentInstruction:
      type: object
      description: The charity's bank details for one currency.
      required: [id, currency, holderName, bankName, accountNumber, note, updatedAt]
      properties:
        id: { type: string, format: uuid }
        currency: { type: string }
        holderName: { type: string }
        bankName: { type: string }
        accountNumber: { type: string }
        note: { type: string }
        updatedAt: { type: string, format: date-time }

    DisbursementStatus:
      type: string
      enum: [paid, reversed]

    Disbursement:
      type: object
      description: A payment from the charity to a program's provider.
      required:
        - id
        - programId
        - contractorUserId
        - amountMinor
        - currency
        - date
        - note
        - status
        - reversalNote
        - createdAt
        - reversedAt
      properties:
        id: { type: string, format: uuid }
        programId: { type: string, format: uuid }
        contractorUserId: { type: string, format: uuid }
        amountMinor: { type: integer, format: int64 }
        currency: { type: string }
        date: { type: string, format: date }
        note: { type: string }
        status: { $ref: '#/components/schemas/DisbursementStatus' }
        reversalNote: { type: string }
        createdAt: { type: string, format: date-time }
        reversedAt: { $ref: '#/components/schemas/NullableTime' }

    AuditEntry:
      type: object
      required:
        - id
        - actorId
        - ownerId
        - contractorUserId
        - entity
        - entityId
        - action
        - amountMinor
        - currency
        - at
      properties:
        id: { type: string, format: uuid }
        actorId:
          type: string
          format: uuid
          nullable: true
          x-go-type-skip-optional-pointer: false
          description: Null for an operator command, a webhook or a job.
        ownerId: { $ref: '#/components/schemas/NullableID' }
        contractorUserId: { $ref: '#/components/schemas/NullableID' }
        entity: { type: string, description: 'Singular record name, such as deposit.' }
        entityId: { type: string, format: uuid }
        action: { type: string, description: 'A verb, such as create or return.' }
        amountMinor:
          { type: integer, format: int64, nullable: true, x-go-type-skip-optional-pointer: false }
        currency: { $ref: '#/components/schemas/NullableString' }
        at: { type: string, format: date-time }

    SignInRequest:
      type: object
      required: [idToken]
      properties:
        idToken: { type: string, minLength: 1, maxLength: 8192 }

    Session:
      type: object
      required: [token, user, isNewUser]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        isNewUser: { type: boolean }

    SyncRecords:
      type: object
      description: Changed records. A key is absent when it has none.
      properties:
        users: { type: array, items: { $ref: '#/components/schemas/User' } }
        bankAccounts: { type: array, items: { $ref: '#/components/schemas/BankAccount' } }
        deposits: { type: array, items: { $ref: '#/components/schemas/Deposit' } }
        allocations: { type: array, items: { $ref: '#/components/schemas/Allocation' } }
        contractors: { type: array, items: { $ref: '#/components/schemas/Contractor' } }
        programs: { type: array, items: { $ref: '#/components/schemas/Program' } }
        applications: { type: array, items: { $ref: '#/components/schemas/Application' } }
        enrollments: { type: array, items: { $ref: '#/components/schemas/Enrollment' } }
        projects: { type: array, items: { $ref: '#/components/schemas/Project' } }
        donations: { type: array, items: { $ref: '#/components/schemas/Donation' } }
        volunteerSignups:
          type: array
          items: { $ref: '#/components/schemas/VolunteerSignup' }
        paymentInstructions:
          type: array
          items: { $ref: '#/components/schemas/PaymentInstruction' }
        disbursements: { type: array, items: { $ref: '#/components/schemas/Disbursement' } }
        auditEntries: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }

    Deletion:
      type: object
      required: [entity, id]
      properties:
        entity: { type: string, description: A key of SyncRecords. }
        id: { type: string, format: uuid }

    SyncPage:
      type: object
      required: [records, deleted, cursor, hasMore, resetRequired]
      properties:
        records: { $ref: '#/components/schemas/SyncRecords' }
        deleted: { type: array, items: { $ref: '#/components/schemas/Deletion' } }
        cursor: { type: string }
        hasMore: { type: boolean }
        resetRequired:
          type: boolean
          description: The cursor belongs to another database. This page starts a first sync.

    OpRequest:
      type: object
      required: [clientId, op, payload]
      properties:
        clientId:
          type: string
          format: uuid
          description: Idempotency key, and the id of the record that the op creates.
        op: { type: string, maxLength: 64, description: A key of OpPayloads. }
        payload:
          type: object
          description: Must match OpPayloads[op].
          x-go-type: json.RawMessage

    OpResult:
      type: object
      required: [record]
      properties:
        record: { description: 'The record as it now stands, or null once it is deleted.' }

    OpPayloads:
      type: object
      description: The payload schema of each op.
      required:
        - user.update
        - user.addRole
        - user.removeRole
        - bankAccount.create
        - bankAccount.delete
        - deposit.create
        - deposit.delete
        - deposit.review
        - allocation.create
        - allocation.return
        - contractor.register
        - contractor.update
        - contractor.review
        - program.create
        - program.update
        - program.publish
        - program.start
        - program.close
        - program.cancel
        - application.submit
        - application.claim
        - application.review
        - enrollment.request
        - enrollment.accept
        - enrollment.reject
        - enrollment.withdraw
        - enrollment.setMilestone
        - enrollment.graduate
        - enrollment.markIndependent
        - project.create
        - project.update
        - project.review
        - project.close
        - donation.record
        - donation.void
        - volunteerSignup.create
        - supportMessage.create
        - paymentInstruction.create
        - paymentInstruction.update
        - paymentInstruction.delete
        - disbursement.create
        - disbursement.reverse
      properties:
        user.update: { $ref: '#/components/schemas/UserUpdatePayload' }
        user.addRole: { $ref: '#/components/schemas/RolePayload' }
        user.removeRole: { $ref: '#/components/schemas/RolePayload' }
        bankAccount.create: { $ref: '#/components/schemas/BankAccountCreatePayload' }
        bankAccount.delete: { $ref: '#/components/schemas/RecordIDPayload' }
        deposit.create: { $ref: '#/components/schemas/DepositCreatePayload' }
        deposit.delete: { $ref: '#/components/schemas/RecordIDPayload' }
        deposit.review: { $ref: '#/components/schemas/DepositReviewPayload' }
        allocation.create: { $ref: '#/components/schemas/AllocationCreatePayload' }
        allocation.return: { $ref: '#/components/schemas/RecordIDPayload' }
        contractor.register: { $ref: '#/components/schemas/ContractorRegisterPayload' }
        contractor.update: { $ref: '#/components/schemas/ContractorUpdatePayload' }
        contractor.review: { $ref: '#/components/schemas/ContractorReviewPayload' }
        program.create: { $ref: '#/components/schemas/ProgramCreatePayload' }
        program.update: { $ref: '#/components/schemas/ProgramUpdatePayload' }
        program.publish: { $ref: '#/components/schemas/RecordIDPayload' }
        program.start: { $ref: '#/components/schemas/RecordIDPayload' }
        program.close: { $ref: '#/components/schemas/RecordIDPayload' }
        program.cancel: { $ref: '#/components/schemas/RecordIDPayload' }
        application.submit: { $ref: '#/components/schemas/ApplicationSubmitPayload' }
        application.claim: { $ref: '#/components/schemas/RecordIDPayload' }
        application.review: { $ref: '#/components/schemas/ApplicationReviewPayload' }
        enrollment.request: { $ref: '#/components/schemas/EnrollmentRequestPayload' }
        enrollment.accept: { $ref: '#/components/schemas/RecordIDPayload' }
        enrollment.reject: { $ref: '#/components/schemas/RecordIDPayload' }
        enrollment.withdraw: { $ref: '#/components/schemas/RecordIDPayload' }
        enrollment.setMilestone: { $ref: '#/components/schemas/EnrollmentMilestonePayload' }
        enrollment.graduate: { $ref: '#/components/schemas/RecordIDPayload' }
        enrollment.markIndependent: { $ref: '#/components/schemas/RecordIDPayload' }
        project.create: { $ref: '#/components/schemas/ProjectCreatePayload' }
        project.update: { $ref: '#/components/schemas/ProjectUpdatePayload' }
        project.review: { $ref: '#/components/schemas/ReviewPayload' }
        project.close: { $ref: '#/components/schemas/RecordIDPayload' }
        donation.record: { $ref: '#/components/schemas/DonationRecordPayload' }
        donation.void: { $ref: '#/components/schemas/RecordIDPayload' }
        volunteerSignup.create: { $ref: '#/components/schemas/VolunteerSignupCreatePayload' }
        supportMessage.create: { $ref: '#/components/schemas/SupportMessageCreatePayload' }
        paymentInstruction.create:
          $ref: '#/components/schemas/PaymentInstructionCreatePayload'
        paymentInstruction.update:
          $ref: '#/components/schemas/PaymentInstructionUpdatePayload'
        paymentInstruction.delete: { $ref: '#/components/schemas/RecordIDPayload' }
        disbursement.create: { $ref: '#/components/schemas/DisbursementCreatePayload' }
        disbursement.reverse: { $ref: '#/components/schemas/DisbursementReversePayload' }

    RecordIDPayload:
      type: object
      additionalProperties: false
      required: [id]
      properties:
        id: { type: string, format: uuid }

    UserUpdatePayload:
      type: object
      additionalProperties: false
      properties:
        displayName: { type: string, pattern: \S, maxLength: 80 }
        country: { type: string, format: country }
        currency: { type: string, format: currency }
        language:
          type: string
          enum: [en, ar, ur, es, fr, id, hi, bn, ha, tr, ms, sw, ru, so, de]
          x-go-type: string
        theme:
          type: string
          enum: [light, dark, ramadan, emerald, desert, ocean, rose, highContrast]
          x-go-type: string

    RolePayload:
      type: object
      additionalProperties: false
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/Role' }

    BankAccountCreatePayload:
      type: object
      additionalProperties: false
      required: [holderName, bankName, country, last4]
      properties:
        holderName: { type: string, pattern: \S, maxLength: 120 }
        bankName: { type: string, pattern: \S, maxLength: 120 }
        country: { type: string, format: country }
        last4: { type: string, pattern: '^[0-9A-Z]{4}$' }

    DepositCreatePayload:
      type: object
      additionalProperties: false
      required: [kind, amountMinor, currency, date]
      properties:
        kind: { $ref: '#/components/schemas/DepositKind' }
        amountMinor: { type: integer, format: int64, maximum: 100000000000000 }
        currency: { type: string, format: currency }
        date: { type: string, format: date }
        note: { type: string, maxLength: 500 }
        bankAccountId: { $ref: '#/components/schemas/NullableID' }

    Decision:
      type: string
      enum: [approved, rejected]

    ReviewPayload:
      type: object
      additionalProperties: false
      required: [id, decision]
      properties:
        id: { type: string, format: uuid }
        decision: { $ref: '#/components/schemas/Decision' }
        reviewNote: { type: string, maxLength: 1000 }

    DepositReviewPayload:
      type: object
      additionalProperties: false
      required: [id, decision]
      properties:
        id: { type: string, format: uuid }
        decision: { $ref: '#/components/schemas/Decision' }
        reviewNote: { type: string, maxLength: 1000 }
        amountMinor:
          type: integer
          format: int64
          minimum: 1
          maximum: 100000000000000
          description: The amount received, when it differs from the amount recorded.

    AllocationCreatePayload:
      type: object
      additionalProperties: false
      required: [programId, amountMinor, currency]
      properties:
        programId: { type: string, format: uuid }
        amountMinor: { type: integer, format: int64, maximum: 100000000000000 }
        currency: { type: string, format: currency }

    ContractorRegisterPayload:
      type: object
      additionalProperties: false
      required: [orgName, trades, city, country, phoneE164, description]
      properties: &contractorProperties
        orgName: { type: string, pattern: \S, maxLength: 120 }
        trades:
          type: array
          minItems: 1
          maxItems: 20
          items: { type: string, pattern: \S, maxLength: 60 }
        city: { type: string, pattern: \S, maxLength: 80 }
        country: { type: string, format: country }
        phoneE164: { type: string, maxLength: 32 }
        description: { type: string, maxLength: 2000 }

    ContractorUpdatePayload:
      type: object
      additionalProperties: false
      required: [id, orgName, trades, city, country, phoneE164, description]
      properties:
        id: { type: string, format: uuid }
        <<: *contractorProperties

    ContractorReviewPayload:
      type: object
      description: expectedStatus is the status that the reviewer saw. With it, a rejection cannot
        overturn an approval that another reviewer has just made.
      additionalProperties: false
      required: [id, decision]
      properties:
        id: { type: string, format: uuid }
        decision: { $ref: '#/components/schemas/Decision' }
        reviewNote: { type: string, maxLength: 1000 }
        expectedStatus: { $ref: '#/components/schemas/ContractorStatus' }

    MilestoneInput:
      type: object
      additionalProperties: false
      required: [id, title]
      properties:
        id: { type: string, format: uuid }
        title: { type: string, pattern: \S, maxLength: 120 }

    ProgramCreatePayload:
      type: object
      additionalProperties: false
      required:
        - title
        - description
        - trade
        - location
        - startDate
        - endDate
        - seats
        - fundingGoalMinor
        - currency
        - milestones
      properties: &programProperties
        title: { type: string, pattern: \S, maxLength: 120 }
        description: { type: string, maxLength: 2000 }
        trade: { type: string, pattern: \S, maxLength: 60 }
        location: { type: string, pattern: \S, maxLength: 120 }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        seats: { type: integer, minimum: 0, maximum: 1000 }
        fundingGoalMinor:
          type: integer
          format: int64
          minimum: 1
          maximum: 100000000000000
        currency: { type: string, format: currency }
        milestones:
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/MilestoneInput' }
        skills:
          type: array
          maxItems: 20
          items: { type: string, pattern: \S, maxLength: 60 }
        schedule: { type: string, maxLength: 200 }

    ProgramUpdatePayload:
      type: object
      additionalProperties: false
      required:
        - id
        - title
        - description
        - trade
        - location
        - startDate
        - endDate
        - seats
        - fundingGoalMinor
        - currency
        - milestones
      properties:
        id: { type: string, format: uuid }
        <<: *programProperties

    ApplicationSubmitPayload:
      type: object
      additionalProperties: false
      required:
        - householdSize
        - monthlyIncomeMinor
        - currency
        - dependants
        - circumstances
        - desiredTrade
      properties:
        householdSize: { type: integer, minimum: 1, maximum: 100 }
        monthlyIncomeMinor:
          type: integer
          format: int64
          minimum: 0
          maximum: 100000000000000
        currency: { type: string, format: currency }
        dependants: { type: integer, minimum: 0, maximum: 100 }
        circumstances: { type: string, maxLength: 2000 }
        circumstanceTags:
          type: array
          uniqueItems: true
          items: { $ref: '#/components/schemas/CircumstanceTag' }
        desiredTrade: { type: string, pattern: \S, maxLength: 60 }
        phoneE164: { type: string, maxLength: 32 }

    ApplicationReviewPayload:
      type: object
      description: A rejection needs rejectionReason, reviewNote or both.
      additionalProperties: false
      required: [id, decision]
      properties:
        id: { type: string, format: uuid }
        decision: { $ref: '#/components/schemas/Decision' }
        rejectionReason: { $ref: '#/components/schemas/RejectionReason' }
        reviewNote: { type: string, maxLength: 1000 }

    EnrollmentRequestPayload:
      type: object
      additionalProperties: false
      required: [programId]
      properties:
        programId: { type: string, format: uuid }

    EnrollmentMilestonePayload:
      type: object
      additionalProperties: false
      required: [id, milestoneId, completed]
      properties:
        id: { type: string, format: uuid }
        milestoneId: { type: string, format: uuid }
        completed: { type: boolean }

    ProjectCreatePayload:
      type: object
      additionalProperties: false
      required: [title, description, goalMinor, currency]
      properties: &projectProperties
        title: { type: string, pattern: \S, maxLength: 120 }
        description: { type: string, maxLength: 4000 }
        goalMinor: { type: integer, format: int64, minimum: 1, maximum: 100000000000000 }
        currency: { type: string, format: currency }
        imageUrl: { type: string, maxLength: 1000, nullable: true }
        paypalUrl: { type: string, maxLength: 1000, nullable: true }

    ProjectUpdatePayload:
      type: object
      additionalProperties: false
      required: [id, title, description, goalMinor, currency]
      properties:
        id: { type: string, format: uuid }
        <<: *projectProperties

    DonationRecordPayload:
      type: object
      additionalProperties: false
      required: [projectId, amountMinor, currency, method, date]
      properties:
        projectId: { type: string, format: uuid }
        amountMinor: { type: integer, format: int64, maximum: 100000000000000 }
        currency: { type: string, format: currency }
        method:
          type: string
          enum: [paypal, cash, bank, other]
          x-go-type: DonationMethod
        date: { type: string, format: date }
        note: { type: string, maxLength: 500 }

    VolunteerSignupCreatePayload:
      type: object
      additionalProperties: false
      required: [kind, skills, availability, phoneE164, country]
      properties:
        kind: { $ref: '#/components/schemas/VolunteerKind' }
        skills:
          type: array
          maxItems: 20
          items: { type: string, pattern: \S, maxLength: 60 }
        availability: { type: string, pattern: \S, maxLength: 200 }
        phoneE164: { type: string, maxLength: 32 }
        country: { type: string, format: country }

    SupportMessageCreatePayload:
      type: object
      additionalProperties: false
      required: [subject, body]
      properties:
        subject: { type: string, pattern: \S, maxLength: 150 }
        body: { type: string, pattern: \S, maxLength: 5000 }

    PaymentInstructionCreatePayload:
      type: object
      additionalProperties: false
      required: [currency, holderName, bankName, accountNumber]
      properties:
        currency: { type: string, format: currency }
        holderName: { type: string, pattern: \S, maxLength: 120 }
        bankName: { type: string, pattern: \S, maxLength: 120 }
        accountNumber: { type: string, pattern: \S, maxLength: 64 }
        note: { type: string, maxLength: 500 }

    PaymentInstructionUpdatePayload:
      type: object
      additionalProperties: false
      required: [id, holderName, bankName, accountNumber]
      properties:
        id: { type: string, format: uuid }
        holderName: { type: string, pattern: \S, maxLength: 120 }
        bankName: { type: string, pattern: \S, maxLength: 120 }
        accountNumber: { type: string, pattern: \S, maxLength: 64 }
        note: { type: string, maxLength: 500 }

    DisbursementCreatePayload:
      type: object
      additionalProperties: false
      required: [programId, amountMinor, currency, date]
      properties:
        programId: { type: string, format: uuid }
        amountMinor: { type: integer, format: int64, maximum: 100000000000000 }
        currency: { type: string, format: currency }
        date: { type: string, format: date }
        note: { type: string, maxLength: 500 }

    DisbursementReversePayload:
      type: object
      additionalProperties: false
      required: [id, reversalNote]
      properties:
        id: { type: string, format: uuid }
        reversalNote: { type: string, pattern: \S, maxLength: 500 }

    CheckoutRequest:
      type: object
      additionalProperties: false
      required: [clientId, projectId, amountMinor, currency]
      properties:
        clientId: { type: string, format: uuid }
        projectId: { type: string, format: uuid }
        amountMinor: { type: integer, format: int64, maximum: 100000000000000 }
        currency: { type: string, format: currency }

    Checkout:
      type: object
      required: [donationId, url]
      properties:
        donationId: { type: string, format: uuid }
        url: { type: string }

    UploadedImage:
      type: object
      required: [url]
      properties:
        url: { type: string }

    PageCursor:
      type: string
      description: Pass as cursor for the next page. Absent on the last page.

    Queue:
      type: string
      enum: [pending, decided]

    QueueCounts:
      type: object
      description: Items that wait for a decision. Each count stops at 100.
      required: [contractors, applications, projects, deposits]
      properties:
        contractors: { type: integer }
        applications: { type: integer }
        projects: { type: integer }
        deposits: { type: integer }

    Contact:
      type: object
      description: What a reviewer sees of a user.
      required: [id, displayName, email, country, paymentReference, isDeleted]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        country: { type: string }
        paymentReference: { type: string }
        isDeleted: { type: boolean }

    AdminContractor:
      type: object
      required: [contractor, user]
      properties:
        contractor: { $ref: '#/components/schemas/Contractor' }
        user: { $ref: '#/components/schemas/Contact' }

    AdminContractorPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AdminContractor' } }
        nextCursor: { $ref: '#/components/schemas/PageCursor' }

    AdminApplication:
      type: object
      required: [application, user]
      properties:
        application: { $ref: '#/components/schemas/Application' }
        user: { $ref: '#/components/schemas/Contact' }

    AdminApplicationPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AdminApplication' } }
        nextCursor: { $ref: '#/components/schemas/PageCursor' }

    ProgramPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Program' } }
        nextCursor: { $ref: '#/components/schemas/PageCursor' }

    EnrollmentPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Enrollment' } }
        nextCursor: { $ref: '#/components/schemas/PageCursor' }

    ProjectPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Project' } }
        nextCursor: { $ref: '#/components/schemas/PageCursor' }

    DisbursementPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Disbursement' } }
        nextCursor: { $ref: '#/components/schemas/PageCursor' }

    AdminDonation:
      type: object
      required: [donation, projectTitle, user]
      properties:
        donation: { $ref: '#/components/schemas/Donation' }
        projectTitle: { type: string }
        user: { $ref: '#/components/schemas/Contact' }

    AdminDonationPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AdminDonation' } }
        nextCursor: { $ref: '#/components/schemas/PageCursor' }

    AdminVolunteer:
      type: object
      required: [signup, user]
      properties:
        signup: { $ref: '#/components/schemas/VolunteerSignup' }
        user: { $ref: '#/components/schemas/Contact' }

    AdminVolunteerPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AdminVolunteer' } }
        nextCursor: { $ref: '#/components/schemas/PageCursor' }

    AdminSupportMessage:
      type: object
      required: [message, user]
      properties:
        message: { $ref: '#/components/schemas/SupportMessage' }
        user: { $ref: '#/components/schemas/Contact' }

    AdminSupportMessagePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AdminSupportMessage' } }
        nextCursor: { $ref: '#/components/schemas/PageCursor' }

    AdminDeposit:
      type: object
      required: [deposit, user]
      properties:
        deposit: { $ref: '#/components/schemas/Deposit' }
        bankAccount:
          $ref: '#/components/schemas/BankAccount'
          x-go-type-skip-optional-pointer: false
        user: { $ref: '#/components/schemas/Contact' }

    AdminDepositPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AdminDeposit' } }
        nextCursor: { $ref: '#/components/schemas/PageCursor' }

    ProgramFunding:
      type: object
      description: Deposits of a program's funders, in its currency, that are not yet received.
      required: [unreceivedFunderCount, unreceivedMinor]
      properties:
        unreceivedFunderCount: { type: integer }
        unreceivedMinor: { type: integer, format: int64 }

    KindTotals:
      type: object
      required: [zakatMinor, sadaqahMinor]
      properties:
        zakatMinor: { type: integer, format: int64 }
        sadaqahMinor: { type: integer, format: int64 }

    MonthTotals:
      type: object
      required: [month, recordedMinor, receivedMinor]
      properties:
        month: { type: string, format: date, description: The first day of the month. }
        recordedMinor: { type: integer, format: int64 }
        receivedMinor: { type: integer, format: int64 }

    Funnel:
      type: object
      description: People who applied in the period, in any currency, by each stage that they reached.
      required: [applicantCount, eligibleCount, enrolledCount, graduateCount, independentCount]
      properties:
        applicantCount: { type: integer }
        eligibleCount: { type: integer }
        enrolledCount: { type: integer }
        graduateCount: { type: integer }
        independentCount: { type: integer }

    Overview:
      type: object
      description: recorded sums every deposit that is not rejected, so it includes received.
      required:
        - currency
        - currencies
        - recorded
        - received
        - unallocatedMinor
        - allocatedMinor
        - disbursedMinor
        - donatedMinor
        - months
        - funnel
      properties:
        currency: { type: string }
        currencies:
          type: array
          items: { type: string }
          description: Every currency that has records.
        recorded: { $ref: '#/components/schemas/KindTotals' }
        received: { $ref: '#/components/schemas/KindTotals' }
        unallocatedMinor:
          type: integer
          format: int64
          description: Deposits less active allocations up to the last day, earlier periods included.
        allocatedMinor: { type: integer, format: int64 }
        disbursedMinor: { type: integer, format: int64 }
        donatedMinor: { type: integer, format: int64 }
        months:
          type: array
          items: { $ref: '#/components/schemas/MonthTotals' }
          description: Every month from the period's first deposit to its last, in order.
        funnel: { $ref: '#/components/schemas/Funnel' }

    ExportDataset:
      type: string
      enum: [deposits, allocations, disbursements, donations, audit]
