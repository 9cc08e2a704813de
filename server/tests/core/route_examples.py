PUBLIC_OPERATION_IDS = ["get_health"]
