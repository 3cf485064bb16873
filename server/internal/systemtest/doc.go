// Package systemtest tests the server as a whole: random ops against a model, two replicas on one
// database, and a restore from a dump.
package systemtest
