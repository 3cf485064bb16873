package store

import "github.com/google/uuid"

// refreshProgramFigures recounts the public figures of locked programs from their classes. It
// writes only a row whose figures differ, because every phone downloads a program that changes.
func (tx *transaction) refreshProgramFigures(programIDs ...uuid.UUID) error {
	return tx.db.Exec(`
		WITH counts AS (
			SELECT programs.id, jsonb_array_length(milestones) AS milestone_count, class.*
			FROM programs, LATERAL (
				SELECT count(*) FILTER (WHERE status IN ('accepted', 'in_training')) AS occupied,
					count(*) FILTER (WHERE status <> 'withdrawn') AS enrolled,
					count(*) FILTER (WHERE status IN ('graduated', 'independent')) AS graduated,
					count(*) FILTER (WHERE status = 'independent') AS independent,
					count(*) FILTER (WHERE status = 'withdrawn') AS dropped_out,
					coalesce(sum(jsonb_array_length(completed_milestone_ids))
						FILTER (WHERE status = 'in_training'), 0) AS completed
				FROM enrollments
				WHERE program_id = programs.id AND (status = 'accepted' OR training_started_at IS NOT NULL)
			) class
			WHERE programs.id IN ?
		), figures AS (
			SELECT *, 100 * (completed + graduated * milestone_count) / greatest(enrolled * milestone_count, 1) AS percent
			FROM counts
		)
		UPDATE programs
		SET (occupied_seat_count, enrollment_count, graduate_count, independent_count, dropout_count, completion_percent)
			= (occupied, enrolled, graduated, independent, dropped_out, percent)
		FROM figures
		WHERE programs.id = figures.id
		AND (occupied_seat_count, enrollment_count, graduate_count, independent_count, dropout_count, completion_percent)
			<> (occupied, enrolled, graduated, independent, dropped_out, percent)`,
		programIDs).Error
}
