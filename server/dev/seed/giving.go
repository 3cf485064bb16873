package seed

import "hirfa/dev/apiclient"

func (s *seeder) seedGiving(_ *apiclient.Client) {}
