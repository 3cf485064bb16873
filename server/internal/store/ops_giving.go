package store

var givingOps = map[string]opDefinition{}
