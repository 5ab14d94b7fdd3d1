from cornerflag.core.errors import ConflictError


class AdjustmentLimitError(ConflictError):
    code = "adjustment_limit_reached"
