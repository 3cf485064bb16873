package seed

import "hirfa/dev/apiclient"

func (s *seeder) seedTraining(_ *apiclient.Client) {}
