package seed

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"hirfa/dev/apiclient"
	"hirfa/internal/domain"
)

func (s *seeder) seedGiving(member *apiclient.Client) {
	s.setDaysAgo(90)
	omar := s.createUser("omar", "Omar Farouk", "US", "USD", domain.RoleDonor)
	layla := s.createUser("layla", "Layla Haddad", "GB", "GBP", domain.RoleDonor)

	s.seedClosedProject(member, layla)
	s.seedLiveProjects(member, omar, layla)
	s.seedDraftProjects()
	s.seedVolunteers(member, layla)
	s.seedSupportMessages(omar, layla)
}

func (s *seeder) seedClosedProject(member, layla *apiclient.Client) {
	s.setDaysAgo(85)
	blanketsID := s.createLiveProject(domain.ProjectCreatePayload{
		Title:       "Winter blankets for 200 families",
		Description: "Two wool blankets for each family in the hill villages above Chitral, delivered before the snow.",
		GoalMinor:   3_000_00,
		Currency:    "USD",
	})
	s.recordDonation(80, member, blanketsID, 60_00, "USD", domain.DonationMethodCash, "Friday collection")
	s.recordDonation(72, layla, blanketsID, 3_000_00, "USD", domain.DonationMethodBank, "From our family fund")
	s.setDaysAgo(60)
	s.sendOp(s.reviewer, "project.close", domain.RecordIDPayload{ID: blanketsID})
}

func (s *seeder) seedLiveProjects(member, omar, layla *apiclient.Client) {
	s.setDaysAgo(50)
	schoolID := s.createLiveProject(domain.ProjectCreatePayload{
		Title:       "School kits for orphans",
		Description: "A uniform, shoes, a bag and a year of books for 120 children in Sylhet. One kit costs £35.",
		GoalMinor:   4_200_00,
		Currency:    "GBP",
	})
	s.setDaysAgo(45)
	iftarID := s.createLiveProject(domain.ProjectCreatePayload{
		Title:       "Ramadan food parcels",
		Description: "Rice, flour, lentils, oil and dates for 300 households in Mombasa. $40 feeds a family for the month.",
		GoalMinor:   12_000_00,
		Currency:    "USD",
		ImageURL:    s.uploadImage(drawNightSkyline()),
	})
	s.setDaysAgo(40)
	wellID := s.createLiveProject(domain.ProjectCreatePayload{
		Title: "Village water well",
		Description: "Families in a village in Tharparkar walk two hours a day for water. A deep well will serve " +
			"90 households.\n\nThe goal covers the survey, drilling, a hand pump and five years of maintenance.",
		GoalMinor: 8_000_00,
		Currency:  "USD",
		ImageURL:  s.uploadImage(drawWell()),
		PaypalURL: "https://www.paypal.com/donate/?hosted_button_id=EXAMPLE",
	})

	s.recordDonation(35, layla, wellID, 4_500_00, "USD", domain.DonationMethodBank, "In memory of my father")
	s.recordDonation(28, layla, schoolID, 1_050_00, "GBP", domain.DonationMethodBank, "Thirty kits")
	s.recordDonation(21, omar, wellID, 250_00, "USD", domain.DonationMethodPaypal, "")
	s.recordDonation(14, layla, iftarID, 4_800_00, "USD", domain.DonationMethodCash, "Community dinner")
	s.recordDonation(9, member, wellID, 100_00, "USD", domain.DonationMethodBank, "")
	s.recordDonation(4, omar, iftarID, 120_00, "USD", domain.DonationMethodCash, "Three parcels")
}

func (s *seeder) seedDraftProjects() {
	s.setDaysAgo(12)
	ambulanceID := s.sendOp(s.reviewer, "project.create", domain.ProjectCreatePayload{
		Title:       "Community ambulance",
		Description: "A used van, fitted to carry patients from five villages to the district hospital.",
		GoalMinor:   18_000_00,
		Currency:    "USD",
	})
	s.setDaysAgo(10)
	s.sendOp(s.reviewer, "project.review", domain.ReviewPayload{
		ID:         ambulanceID,
		Decision:   domain.DecisionRejected,
		ReviewNote: "We need a written quote for the van and a plan for its running costs.",
	})
	s.setDaysAgo(2)
	s.sendOp(s.reviewer, "project.create", domain.ProjectCreatePayload{
		Title:       "Solar lights for a maternity clinic",
		Description: "Panels and a battery, so that midwives near Kano no longer work by torchlight.",
		GoalMinor:   5_500_00,
		Currency:    "USD",
	})
}

func (s *seeder) seedVolunteers(member, layla *apiclient.Client) {
	s.setDaysAgo(18)
	s.sendOp(member, "volunteerSignup.create", domain.VolunteerSignupCreatePayload{
		Kind:         domain.VolunteerKindVolunteer,
		Skills:       []string{"Teaching", "Urdu translation"},
		Availability: "Saturday mornings",
		PhoneE164:    "+12025550143",
		Country:      "US",
	})
	s.setDaysAgo(6)
	s.sendOp(layla, "volunteerSignup.create", domain.VolunteerSignupCreatePayload{
		Kind:         domain.VolunteerKindWorker,
		Skills:       []string{"Bookkeeping", "Fundraising"},
		Availability: "Three days a week",
		PhoneE164:    "+442079460123",
		Country:      "GB",
	})
}

func (s *seeder) seedSupportMessages(omar, layla *apiclient.Client) {
	s.setDaysAgo(5)
	s.sendOp(layla, "supportMessage.create", domain.SupportMessageCreatePayload{
		Subject: "A letter for my employer",
		Body:    "Salam. My employer matches donations. Could you send a letter that confirms my gift to the well?",
	})
	s.setDaysAgo(1)
	s.sendOp(omar, "supportMessage.create", domain.SupportMessageCreatePayload{
		Subject: "When are the food parcels delivered?",
		Body:    "Our mosque would like to collect for more parcels. What is the last day to give?",
	})
}

func (s *seeder) createLiveProject(payload domain.ProjectCreatePayload) uuid.UUID {
	projectID := s.sendOp(s.reviewer, "project.create", payload)
	s.sendOp(s.reviewer, "project.review", domain.ReviewPayload{ID: projectID, Decision: domain.DecisionApproved})
	return projectID
}

func (s *seeder) recordDonation(
	daysAgo int, donor *apiclient.Client, projectID uuid.UUID,
	amountMinor int64, currency string, method domain.DonationMethod, note string,
) {
	s.setDaysAgo(daysAgo)
	s.sendOp(donor, "donation.record", domain.DonationRecordPayload{
		ProjectID:   projectID,
		AmountMinor: amountMinor,
		Currency:    currency,
		Method:      method,
		Date:        s.getDate(),
		Note:        note,
	})
}

func (s *seeder) uploadImage(content []byte) string {
	header := http.Header{"Content-Type": {"image/png"}}
	response, err := s.reviewer.SendRequest(s.ctx, http.MethodPost, "/admin/images", content, header)
	var image domain.UploadedImage
	if err == nil {
		err = response.Decode(&image)
	}
	if err != nil {
		panic(fmt.Errorf("upload seed image: %w", err))
	}
	return image.URL
}
