package store

var trainingOps = map[string]opDefinition{}
